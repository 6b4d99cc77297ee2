const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 10, 20];

// Every tick is a multiple of this, which binary fractions hold exactly.
const FINEST_STEP = 0.5;

/** Three evenly spaced round numbers, highest first, that hold every value. No value may be negative. */
export function axisTicks(values) {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const magnitude = 10 ** Math.floor(Math.log10(Math.max((high - low) / 2, 1)));
  return [FINEST_STEP, ...ROUND_STEPS.map((multiple) => multiple * magnitude)]
    .map((step) => {
      // At least one step up, so that the axis never dips below zero.
      const middle = Math.max(1, Math.round((low + high) / 2 / step)) * step;
      return [middle + step, middle, middle - step];
    })
    .find(([top, , bottom]) => bottom <= low && top >= high);
}
