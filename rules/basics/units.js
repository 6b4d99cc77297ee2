import { roundTo } from './numbers.js';
import { countOf } from './text.js';

export const UNIT_SYSTEMS = { metric: 'kg and cm', imperial: 'lb and in' };

const KG_PER_POUND = 0.45359237;
const CM_PER_INCH = 2.54;

const hasDecimalsUpTo = (count, value) => roundTo(value, 8) === roundTo(value, count);

// Values are stored unrounded in kg and cm, and rounded only to be shown.
function defineUnit(symbol, storedPerUnit, storedPerOtherUnit) {
  // What she typed in this unit comes back as typed. A converted value needs only one decimal.
  // 29.125 in is exactly 73.9775 cm, so where both are short numbers, the shorter is the one that she typed.
  function show(stored) {
    const [here, there] = [stored / storedPerUnit, stored / storedPerOtherUnit];
    const isAsTyped =
      hasDecimalsUpTo(2, here) ||
      [3, 4].some((count) => hasDecimalsUpTo(count, here) && !hasDecimalsUpTo(count, there));
    return roundTo(roundTo(here, 8), isAsTyped ? 4 : 1);
  }
  return {
    symbol,
    show,
    store: (shown) => shown * storedPerUnit,
    format: (stored) => `${show(stored)} ${symbol}`,
  };
}

/** By unit system: `show(kg)` is her number, `store(number)` is kg, `format(kg)` is "15 lb". */
export const WEIGHT_UNITS = {
  metric: defineUnit('kg', 1, KG_PER_POUND),
  imperial: defineUnit('lb', KG_PER_POUND, 1),
};

/** A load in her units: "10 kg × 12", "10 kg × 40 sec", or "12 reps" without a weight. */
export function formatLoad({ kg, reps, seconds }, units) {
  const time = seconds && `${seconds} sec`;
  return kg > 0
    ? `${WEIGHT_UNITS[units].format(kg)} × ${time || reps}`
    : time || countOf(reps, 'rep');
}

export const LENGTH_UNITS = {
  metric: defineUnit('cm', 1, CM_PER_INCH),
  imperial: defineUnit('in', CM_PER_INCH, 1),
};

export const unitSystemOf = (regionCode) =>
  ['US', 'LR', 'MM'].includes(regionCode) ? 'imperial' : 'metric';
