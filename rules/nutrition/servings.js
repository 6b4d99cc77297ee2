import { countOf } from '../basics/text.js';
import { formatQuantity, parseQuantity, unitOf } from './quantities.js';

export const MOST_SERVINGS = 100;

const GRAMS_IN = { g: 1, kg: 1000, oz: 28.35, lb: 453.6 };
const MILLILITERS_IN = { ml: 1, l: 1000, tsp: 5, tbsp: 15, 'fl oz': 30, cup: 240, pint: 480 };

// A cup of these is measured in milliliters. A cup of flour would need its weight, so it stays a cup.
const LIQUID = /\b(water|milk|cream|broth|stock|juice|oil|vinegar|wine|coffee)$/i;

const toNearest = (value, step) => Math.max(step, Math.round(value / step) * step);

/** The nearest amount that spoons and cups measure, or that a lemon is cut into. */
function toKitchenFraction(qty) {
  if (qty >= 10) return Math.round(qty);
  const steps = qty < 1 / 4 ? [1 / 8] : [1 / 4, 1 / 3];
  return steps
    .map((step) => toNearest(qty, step))
    .sort((a, b) => Math.abs(a - qty) - Math.abs(b - qty))[0];
}

const toMetric = (qty, unit) => ({ qty: toNearest(qty, qty < 50 ? 1 : 5), unit });

function toOunces(grams) {
  const ounces = grams / GRAMS_IN.oz;
  if (ounces >= 32) return { qty: toNearest(grams / GRAMS_IN.lb, 1 / 4), unit: 'lb' };
  // A pinch of yeast would double if it were rounded to a fraction of an ounce.
  if (grams < 7) return { qty: grams, unit: 'g' };
  return { qty: ounces < 4 ? toKitchenFraction(ounces) : toNearest(ounces, 1 / 2), unit: 'oz' };
}

function toSpoonsOrCups(milliliters) {
  const spoon = milliliters < MILLILITERS_IN.tbsp ? 'tsp' : 'tbsp';
  const unit = milliliters < MILLILITERS_IN.cup / 2 ? spoon : 'cup';
  return { qty: toKitchenFraction(milliliters / MILLILITERS_IN[unit]), unit };
}

/** An amount in the other system's units, or undefined where it already suits `units`. */
function converted({ name, qty, unit }, units) {
  if (units === 'imperial') {
    if (['g', 'kg'].includes(unit)) return toOunces(qty * GRAMS_IN[unit]);
    if (['ml', 'l'].includes(unit)) return toSpoonsOrCups(qty * MILLILITERS_IN[unit]);
    return undefined;
  }
  if (['oz', 'lb'].includes(unit)) return toMetric(qty * GRAMS_IN[unit], 'g');
  const isPoured = ['fl oz', 'pint'].includes(unit) || (unit === 'cup' && LIQUID.test(name));
  return isPoured ? toMetric(qty * MILLILITERS_IN[unit], 'ml') : undefined;
}

function rounded(qty, unit) {
  if (['g', 'ml'].includes(unit)) return qty < 10 ? qty : Math.round(qty);
  return ['kg', 'l'].includes(unit) ? qty : toKitchenFraction(qty);
}

/** A recipe's ingredients as `{name, qty}`, written for `servings` in her `units`. */
export function ingredientsFor(recipe, servings, units) {
  return recipe.ingredients.map((ingredient) => {
    const { name } = ingredient;
    if (ingredient.qty === null) return { name, qty: ingredient.unit };
    const unit = unitOf(ingredient.unit);
    const qty = (ingredient.qty * servings) / recipe.servings;
    const amount = converted({ name, qty, unit }, units) ?? {
      qty: servings % recipe.servings === 0 ? qty : rounded(qty, unit),
      unit: ingredient.unit,
    };
    return { name, qty: formatQuantity(amount) };
  });
}

// The number takes in all of "1 and 1/2" or "100-150", which then isn't read, so that half of it never is.
const MEASURED =
  /(\.?[\d⅛-⅞¼-¾⅓⅔](?:[\d⅛-⅞¼-¾⅓⅔.,/ –-]|and |to |or ){0,20})(fl oz|[a-z]+)\b(?=((?: of)? [a-z]+|))/gi;
const NUMBER_WORDS = 'one|two|three|four|five|six|seven|eight|nine|ten|twelve|dozen|couple';
const AN_AMOUNT = new RegExp(
  `[\\d⅛-⅞¼-¾⅓⅔]|\\b(${NUMBER_WORDS}|(cup|\\w*spoon|spoonful|ounce|pound|pint|can|handful)s? of)\\b`,
  'i',
);
const TIME_HEAT_OR_SIZE = new RegExp(
  `(([\\d⅛-⅞¼-¾⅓⅔./]{1,5}|${NUMBER_WORDS})( to | or | of | more |[ –-])?){1,3}(°|(sec|second|min|minute|hour|day|week|degree|inch|inche|cm|mm|side|[CF])s?\\b)`,
  'gi',
);

/** "Add 150 g of oats" becomes "Add 150 g (5½ oz) of oats", unless the step already gives both. */
function withHerUnits(step, units) {
  return step.replace(MEASURED, (written, number, unit, name, index) => {
    const amount = parseQuantity(written);
    const hers = amount && converted({ name, qty: amount.qty, unit: unitOf(unit) }, units);
    const hasBoth =
      /[(/] ?$/.test(step.slice(0, index)) || /^ ?[(/]/.test(step.slice(index + written.length));
    return hers && hers.unit !== unitOf(unit) && !hasBoth
      ? `${written} (${formatQuantity(hers)})`
      : written;
  });
}

/**
 * A recipe's steps as `{text, note}`, for `servings` in her `units`. Their amounts are never scaled,
 * since "2 tbsp of batter" may be for each pancake. A step that has one gets a note instead.
 */
export function stepsFor(recipe, servings, units) {
  const share = formatQuantity({ qty: servings / recipe.servings, unit: '' });
  const note = `Written for ${countOf(recipe.servings, 'serving')}. For ${servings}, it’s ${share} ${servings > recipe.servings ? 'times ' : ''}as much in all.`;
  return recipe.steps.map((step) => {
    const isOff =
      servings !== recipe.servings && AN_AMOUNT.test(step.replace(TIME_HEAT_OR_SIZE, ''));
    return { text: withHerUnits(step, units), note: isOff ? note : null };
  });
}

/** How many servings she cooks at a time: enough for her table, and never less than the recipe makes. */
export const batchSizeOf = (recipe, { cooksFor = 1 }) => Math.max(recipe.servings, cooksFor);
