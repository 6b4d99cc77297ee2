import * as v from 'valibot';
import { day, numberBetween, optional, ruleAt } from './fields.js';

const girthCm = optional(numberBetween(30, 300, 'Enter 30 to 300 cm (12 to 118 in).'));

export const measurementSchema = v.pipe(
  v.object({
    date: day,
    weightKg: optional(numberBetween(20, 400, 'Enter 20 to 400 kg (45 to 880 lb).')),
    waistCm: girthCm,
    hipCm: girthCm,
  }),
  ruleAt(
    'weightKg',
    ({ weightKg, waistCm, hipCm }) => weightKg ?? waistCm ?? hipCm,
    'Enter at least one measurement.',
  ),
);
