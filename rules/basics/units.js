import { roundTo } from './numbers.js';

export const UNIT_SYSTEMS = { metric: 'kg and cm', imperial: 'lb and in' };

// Values are stored unrounded in kg and cm, and rounded only to be shown.
function defineUnit(symbol, storedPerUnit) {
  // What she typed in this unit comes back as typed. A converted value needs only one decimal.
  function show(stored) {
    const exact = roundTo(stored / storedPerUnit, 8);
    return exact === roundTo(exact, 2) ? exact : roundTo(exact, 1);
  }
  return {
    symbol,
    show,
    store: (shown) => shown * storedPerUnit,
    format: (stored) => `${show(stored)} ${symbol}`,
  };
}

/** By unit system: `show(kg)` is her number, `store(number)` is kg, `format(kg)` is "15 lb". */
export const WEIGHT_UNITS = { metric: defineUnit('kg', 1), imperial: defineUnit('lb', 0.45359237) };

export const LENGTH_UNITS = { metric: defineUnit('cm', 1), imperial: defineUnit('in', 2.54) };

export const unitSystemOf = (regionCode) =>
  ['US', 'LR', 'MM'].includes(regionCode) ? 'imperial' : 'metric';
