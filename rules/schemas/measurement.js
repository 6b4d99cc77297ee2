import * as v from 'valibot';
import { parseDecimal } from '../basics/numbers.js';
import { MEASURES } from '../progress/measurements.js';
import { day, instant, numberBetween, optional, ruleAt } from './fields.js';

const girthCm = optional(numberBetween(30, 300, 'Enter 30 to 300 cm (12 to 118 in).'));

const storedValues = {
  weightKg: optional(numberBetween(20, 400, 'Enter 20 to 400 kg (45 to 880 lb).')),
  waistCm: girthCm,
  hipCm: girthCm,
};

const measurementOf = (values) =>
  v.pipe(
    v.object({ date: day, ...values }),
    ruleAt(
      'weightKg',
      ({ weightKg, waistCm, hipCm }) => weightKg ?? waistCm ?? hipCm,
      'Enter at least one measurement.',
    ),
  );

export const measurementSchema = measurementOf({ ...storedValues, enteredAt: v.nullish(instant) });

const typedValue = (unit, previous) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check((typed) => !typed || parseDecimal(typed) !== null, 'Enter just a number, like 64.2.'),
    v.transform((typed) => {
      if (!typed) return null;
      const shown = parseDecimal(typed);
      // The form shows a rounded number, so converting it back would shift a value that she left alone.
      return previous && shown === unit.show(previous) ? previous : unit.store(shown);
    }),
  );

/** Turns what she typed, in her units, into the measurement that replaces `previous`. */
export function measurementFormSchema(previous, units) {
  const typedValues = MEASURES.map(({ field, unitIn }) => [
    field,
    v.pipe(typedValue(unitIn[units], previous[field]), storedValues[field]),
  ]);
  return measurementOf(Object.fromEntries(typedValues));
}
