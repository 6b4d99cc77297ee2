import pluralize from 'pluralize';
import { parseDecimal, roundTo, sumOf } from '../basics/numbers.js';
import { phraseOf } from '../search/words.js';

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

const SHORT_NAMES = new Map(
  Object.entries({
    gram: 'g',
    kilo: 'kg',
    kilogram: 'kg',
    milliliter: 'ml',
    millilitre: 'ml',
    liter: 'l',
    litre: 'l',
    ounce: 'oz',
    pound: 'lb',
    'fluid ounce': 'fl oz',
    teaspoon: 'tsp',
    tablespoon: 'tbsp',
  }),
);

/** Units that add up exactly, each with its size in the smallest. */
const UNIT_FAMILIES = [
  { g: 1, kg: 1000 },
  { ml: 1, l: 1000 },
  { oz: 1, lb: 16 },
  { tsp: 1, tbsp: 3, 'fl oz': 6, cup: 48 },
];

const DECIMAL_UNITS = ['g', 'kg', 'ml', 'l'];

const COUNTED_UNITS =
  /^(cup|can|tin|jar|tub|bag|box|pack|packet|carton|bottle|bunch|head|clove|slice|loaf|pinch|handful)$/;

// Two decimals at most, because "1,000 g" could be one gram or a thousand.
const QUANTITY =
  /^(?:(\d+(?:[.,]\d\d?)?|[.,]\d\d?)(?![\d/]))?\s*(?:([⅛¼⅓⅜½⅝⅔¾⅞])|(\d+)\/([1-9]\d*))?\s*([a-z][a-z .]*)?$/i;

/** One spelling for each unit: "Tablespoons" is "tbsp", and "big tubs" is "big tub". */
export const unitOf = (written) => SHORT_NAMES.get(phraseOf(written)) ?? phraseOf(written);

const fractionIn = (qty) =>
  Object.keys(FRACTIONS).find((glyph) => Math.abs((qty % 1) - FRACTIONS[glyph]) < 0.004);

/** An amount as a cook writes it: "150 g", "1½ cups", "2" or, with no number, "to taste". */
export function formatQuantity({ qty, unit }) {
  if (qty === null) return unit;
  const fraction = !DECIMAL_UNITS.includes(unitOf(unit)) && fractionIn(qty);
  const amount = fraction ? `${Math.floor(qty) || ''}${fraction}` : roundTo(qty, 2);
  const name = COUNTED_UNITS.test(unitOf(unit)) ? pluralize(unit, qty > 1.004 ? 2 : 1) : unit;
  return `${amount} ${name}`.trim();
}

/** Reads "1 1/2 cups", "1½ cups" or "1,5 kg" as `{qty, unit}`. Anything less plain is null. */
export function parseQuantity(text) {
  const [, whole, glyph, above, below, unit = ''] = QUANTITY.exec(text.trim()) ?? [];
  const qty = (parseDecimal(whole) ?? 0) + (FRACTIONS[glyph] ?? 0) + (above ? above / below : 0);
  return qty > 0 ? { qty, unit } : null;
}

const familyOf = (unit) => UNIT_FAMILIES.find((family) => Object.hasOwn(family, unitOf(unit)));

const sizeOf = ({ unit }) => familyOf(unit)?.[unitOf(unit)] ?? 1;

/** The sum in the largest of their units in which it is a tidy number: 1 kg and 100 g make 1.1 kg. */
function sumAlike(amounts) {
  const total = sumOf(amounts, (amount) => amount.qty * sizeOf(amount));
  // Of two spellings, the longer is the plural.
  const sums = [...amounts]
    .sort((a, b) => sizeOf(b) - sizeOf(a) || b.unit.length - a.unit.length)
    .map((amount) => ({ qty: total / sizeOf(amount), unit: amount.unit }));
  const isTidy = ({ qty, unit }) =>
    roundTo(qty, 6) === roundTo(qty, 2) ||
    (!DECIMAL_UNITS.includes(unitOf(unit)) && fractionIn(qty));
  return formatQuantity(sums.find(isTidy) ?? sums.at(-1));
}

/** Written quantities as one. What can't be added up stays as she typed it: "250 g + 2 big tubs". */
export function addQuantities(texts) {
  const groups = new Map();
  for (const text of texts.flatMap((written) => written.split(' + ')).filter(Boolean)) {
    const amount = parseQuantity(text);
    const kind = amount ? (familyOf(amount.unit) ?? unitOf(amount.unit)) : Symbol(text);
    groups.set(kind, [...(groups.get(kind) ?? []), { ...amount, text }]);
  }
  return [...groups.values()]
    .map((amounts) => (amounts.length === 1 ? amounts[0].text : sumAlike(amounts)))
    .join(' + ');
}
