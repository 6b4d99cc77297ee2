import { parseDecimal } from '@fourte/rules/basics/numbers';
import { foldText } from '@fourte/rules/basics/text';
import { bareName } from '../content/kinds.js';

// A cell reader turns a filled cell's text into the value that JSON would hold. What it can't read
// it may leave as text, for the record's schema to refuse.

/** Says what is wrong with one cell. */
export class CellFault extends Error {}

const NONE = /^(none|nothing|no equipment|body ?weight( only)?)$/i;
// Excel saves TRUE and FALSE in its own language.
const YES = /^(true|yes|y|1|x|✓|✔|wahr|vrai|verdadero)$/i;
const NO = /^(false|no|n|0|falsch|faux|falso)$/i;

export const text = (cell) => cell;

/** "None" takes away what is stored, where an empty cell would leave it. */
export const orNone = (read) => (cell) => (NONE.test(cell) ? null : read(cell));

export function flag(cell) {
  if (YES.test(cell) || NO.test(cell)) return YES.test(cell);
  throw new CellFault(`"${cell}" isn’t TRUE or FALSE.`);
}

/** A number, which may be followed by its `unit`, as in "21,5 g". */
export const number = (unit) => (cell) =>
  parseDecimal(unit ? cell.replace(unit, '') : cell) ?? cell;

/** The same for what is never a fraction, where "1,200" can only be twelve hundred. */
export const wholeNumber = (unit) => (cell) =>
  number(unit)(cell.replace(/^([1-9])[,.'\s](\d{3})(?!\d)/, '$1$2'));

/** A key of a vocabulary table, from the key or from the words that the app shows for it. */
export function choice(table) {
  const singular = (words) => bareName(words).replace(/s$/, '');
  const keys = new Map(
    Object.entries(table).flatMap(([key, label]) =>
      [key, label].map((words) => [singular(words), key]),
    ),
  );
  return (cell) => {
    if (keys.has(singular(cell))) return keys.get(singular(cell));
    throw new CellFault(`"${cell}" isn’t one of: ${Object.values(table).join(', ')}.`);
  };
}

const splitAt = (separator, read) => (cell) =>
  NONE.test(cell)
    ? []
    : cell
        .split(separator)
        .map((item) => item.trim())
        .filter(Boolean)
        .map((item) => read(item));

/** Short items, as in "Legs, glutes and core". */
export const list = (read) => splitAt(/[,;|\n+]| [&/] | and /i, read);

/** Sentences, one on each line, without their bullets or numbers. */
export const lines = (read = text) =>
  splitAt(/[\n|]/, (line) => read(line.replace(/^(\d+[.)]|[-–•*])\s+/, '')));

/** Another record's id, which may be typed as its name: "Goblet squat" is goblet-squat. */
export const reference = (cell) =>
  /^[\w-]+$/.test(cell)
    ? cell.toLowerCase()
    : foldText(cell).replace(/['’]/g, '').replace(/\W+/g, '-');
