import { parseQuantity, unitOf } from '@fourte/rules/nutrition/quantities';
import { CellFault, lines } from './cells.js';

const MEASURES = /^(g|kg|ml|l|oz|lbs?|tsp|tbsp|fl oz|cup|pint|quart)$/;
const PORTIONS =
  /^(can|box|carton|bottle|tin|jar|tub|bag|pack|packet|bunch|head|clove|slice|pinch|dash|handful|scoop|sprig|stalk|stick)$/;
const NUMBER = /[\d.,/⅛¼⅓⅜½⅝⅔¾⅞]+/.source;
const AMOUNT_FIRST = new RegExp(`^(${NUMBER}(?: \\d+/\\d+| [⅛¼⅓⅜½⅝⅔¾⅞])?) ?(.*)$`);
const AMOUNT_LAST = new RegExp(`^(.+?)(?:[:,]| [-–])? \\(?(${NUMBER}[^:,()]*)\\)?$`);
const REMARK_LAST =
  /^(.+?)(?:[:,]| [-–])? \(?(to taste|as needed|to serve|for serving|for garnish)\)?$/i;
// Several on one line: after a semicolon, or after a comma in a line of "200 g yogurt, 1 banana".
const NEXT_INGREDIENT = /; *|(?<=^[\d⅛¼⅓⅜½⅝⅔¾⅞].*), +(?=[\d⅛¼⅓⅜½⅝⅔¾⅞][^ %]* )/;
const SECOND_AMOUNT = new RegExp(`^(?:(?:plus|and|\\+) )?${NUMBER} ?([a-z]+)`, 'i');
const AND_A_FRACTION = /^(\d+) (?:and|&|\+) (?=\d+\/|[⅛¼⅓⅜½⅝⅔¾⅞])/i;

const isMeasure = (words = '') => MEASURES.test(unitOf(words));
const isUnit = (words) => isMeasure(words) || PORTIONS.test(unitOf(words));

const capitalized = (name) => name.replace(/^./, (initial) => initial.toUpperCase());

function readAmountFirst(line, amount, rest) {
  const qty = parseQuantity(amount)?.qty;
  const [, unit, name] = /^(fl\.? oz|[a-z]+)\.? (?:of )?(.+)$/i.exec(rest) ?? [];
  const goesOn = /^(([-–x×]|to|or) ?\d|and )/i.test(rest);
  const hasTwoMeasures = isMeasure(unit) && isMeasure(SECOND_AMOUNT.exec(name)?.[1]);
  if (!qty || goesOn || hasTwoMeasures) {
    throw new CellFault(`"${line}" needs one plain amount, like 2, 1/2, 1.5 or 1000.`);
  }
  return unit && isUnit(unit) ? { name, qty, unit } : { name: rest, qty };
}

function readIngredient(line) {
  const [, amount, rest] = AMOUNT_FIRST.exec(line.replace(AND_A_FRACTION, '$1 ')) ?? [];
  if (amount && !rest.startsWith('%')) return readAmountFirst(line, amount, rest);

  const [, name, lastAmount = ''] = AMOUNT_LAST.exec(line) ?? [];
  const quantity = parseQuantity(lastAmount);
  if (quantity && (!quantity.unit || isUnit(quantity.unit))) return { name, ...quantity };

  const [, seasoning = line, remark = ''] = REMARK_LAST.exec(line) ?? [];
  return { name: seasoning, unit: remark.toLowerCase() };
}

/** A cell of lines such as "200 g Greek yogurt", "1/2 banana", "Oats: 1 cup" and "Salt, to taste". */
export const ingredients = (cell) =>
  lines()(cell)
    .flatMap((line) => line.replace(/\s+/g, ' ').split(NEXT_INGREDIENT))
    .filter(Boolean)
    .map(readIngredient)
    .map((ingredient) => ({ ...ingredient, name: capitalized(ingredient.name) }));
