import { parseDecimal, roundTo } from '../basics/numbers.js';
import { foldText } from '../basics/text.js';

const FRACTIONS = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '⅜': 3 / 8,
  '½': 1 / 2,
  '⅝': 5 / 8,
  '⅔': 2 / 3,
  '¾': 3 / 4,
  '⅞': 7 / 8,
};

// Two decimals at most, because "1,000 g" could be one gram or a thousand.
const AMOUNT_AND_UNIT = /^(\d+(?:[.,]\d\d?)?)?\s*([⅛¼⅓⅜½⅝⅔¾⅞])?\s*([a-z ]*)$/i;

/** An amount as a cook writes it: "150 g", "1½ tbsp" or "2". */
export function formatQuantity({ qty, unit }) {
  const whole = Math.floor(qty);
  const fraction = Object.keys(FRACTIONS).find(
    (glyph) => Math.abs(qty - whole - FRACTIONS[glyph]) < 0.004,
  );
  const amount = fraction ? `${whole || ''}${fraction}` : roundTo(qty, 2);
  return `${amount} ${unit}`.trim();
}

function parseQuantity(text) {
  const [, digits, fraction, unit] = AMOUNT_AND_UNIT.exec(text) ?? [];
  if (!digits && !fraction) return null;
  return { qty: (parseDecimal(digits) ?? 0) + (FRACTIONS[fraction] ?? 0), unit };
}

const singular = (unit) => foldText(unit).replace(/s$/, '');

/** The sum of two written quantities, or null unless both are plain amounts of one unit. */
export function addQuantities(...texts) {
  const [first, second] = texts.map(parseQuantity);
  if (!first || !second || singular(first.unit) !== singular(second.unit)) return null;
  // "1 cup" and "2 cups" make "3 cups".
  const { unit } = second.unit.length > first.unit.length ? second : first;
  return formatQuantity({ qty: first.qty + second.qty, unit });
}
