import { formatQuantity, unitOf } from './quantities.js';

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

/** How many servings she cooks at a time: enough for her table, and never less than the recipe makes. */
export const batchSizeOf = (recipe, { cooksFor = 1 }) => Math.max(recipe.servings, cooksFor);
