import { roundTo } from '@fourte/rules/numbers';

const ROUND_STEPS = [1, 2, 3, 4, 5, 10, 20];
const SMALLEST_STEP = 0.5;

/** Three evenly spaced round numbers, highest first, that hold every value. */
export function axisTicks(values) {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const leastStep = Math.max((high - low) / 2, SMALLEST_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  return ROUND_STEPS.map((multiple) => multiple * magnitude)
    .filter((step) => step >= leastStep)
    .map((step) => {
      // At least one step up, so that the axis never dips below zero.
      const middle = Math.max(1, Math.round((low + high) / 2 / step));
      return [middle + 1, middle, middle - 1].map((steps) => roundTo(steps * step, 1));
    })
    .find(([top, , bottom]) => bottom <= low && top >= high);
}
