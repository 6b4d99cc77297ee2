import { LENGTH_UNITS, WEIGHT_UNITS } from '../basics/units.js';

export const MEASURES = [
  { field: 'weightKg', label: 'Weight', unitIn: WEIGHT_UNITS },
  { field: 'waistCm', label: 'Waist', unitIn: LENGTH_UNITS },
  { field: 'hipCm', label: 'Hips', unitIn: LENGTH_UNITS },
];

/** When she first saved a measurement. An edit stores this, so that it keeps its place within its day. */
export const enteredAtOf = ({ enteredAt, updatedAt }) => enteredAt ?? updatedAt;

const placeOf = (measurement) =>
  `${measurement.date} ${enteredAtOf(measurement)} ${measurement.id}`;

export const oldestFirst = (measurements) =>
  [...measurements].sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));

/** `{label, unit, points}` in her units, for each measure that she has entered at least once. */
export function measurementTrends(measurements, units) {
  return MEASURES.map(({ field, label, unitIn }) => ({
    field,
    label,
    unit: unitIn[units].symbol,
    points: measurements
      .filter((measurement) => measurement[field])
      .map(({ date, [field]: stored }) => ({ day: date, value: unitIn[units].show(stored) })),
  })).filter(({ points }) => points.length > 0);
}

/** A measurement as its form shows it: text, in her units. */
export function measurementAsTyped(measurement, units) {
  const texts = MEASURES.map(({ field, unitIn }) => [
    field,
    measurement[field] ? String(unitIn[units].show(measurement[field])) : '',
  ]);
  return { date: measurement.date, ...Object.fromEntries(texts) };
}
