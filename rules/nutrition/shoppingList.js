import { foldText } from '../basics/text.js';
import { phraseOf } from '../search/words.js';
import { aisleOf, AISLES } from './foods.js';
import { addQuantities } from './quantities.js';
import { batchSizeOf, ingredientsFor } from './servings.js';

// Every addition is stored as an item of its own, and items are merged only to be shown.
// So what she adds on one device can never overwrite what she added on another.

export const itemsForRecipe = (recipe, servings, units) =>
  ingredientsFor(recipe, servings, units).map((ingredient) => ({
    ...ingredient,
    checked: false,
    recipeId: recipe.id,
  }));

/** What to buy for `meals`, each a recipe that everyone at her table has once. She cooks whole batches. */
export function itemsForMeals(meals, profile) {
  return [...new Set(meals)].flatMap((recipe) => {
    const eaten = meals.filter((meal) => meal === recipe).length * (profile.cooksFor ?? 1);
    const batchSize = batchSizeOf(recipe, profile);
    return itemsForRecipe(recipe, Math.ceil(eaten / batchSize) * batchSize, profile.units);
  });
}

/** The `additions` whose recipes aren't on her list yet. */
export function notYetListed(additions, items) {
  const listed = new Set(items.map(({ recipeId }) => recipeId));
  return additions.filter(({ recipeId }) => !listed.has(recipeId));
}

const compare = (a, b) => (a < b ? -1 : Number(a > b));

function toRow([key, items]) {
  items.sort((a, b) => compare(a.id, b.id));
  // The longest spelling is the plural, and capitals sort first.
  const [name] = items
    .map((item) => item.name)
    .sort((a, b) => b.length - a.length || compare(a, b));
  const quantities = items.map(({ qty }) => qty).sort();
  // Five recipes that each want salt "to taste" need say so only once.
  const isRepeatedRemark = (qty, index) => !/[\d¼-¾⅓-⅞]/.test(qty) && qty === quantities[index - 1];
  return {
    key,
    name,
    qty: addQuantities(quantities.filter((qty, index) => !isRepeatedRemark(qty, index))),
    checked: items[0].checked,
    aisle: aisleOf(name),
    items,
  };
}

/**
 * Her list as she reads it: one `{key, name, qty, checked, aisle, items}` for each thing, by aisle and name.
 * What she has checked off is a row apart from what she added afterward, and keeps its place.
 */
export function rowsOf(items) {
  const groups = new Map();
  for (const item of items) {
    const key = `${phraseOf(item.name) || foldText(item.name)}\n${item.checked}`;
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  const aisles = Object.keys(AISLES);
  return [...groups]
    .map(toRow)
    .sort((a, b) => aisles.indexOf(a.aisle) - aisles.indexOf(b.aisle) || compare(a.key, b.key));
}

/** A row that she has rewritten becomes one item. Two devices that do so pick the same one. */
export function rewrittenRow({ items: [first, ...others] }, { name, qty }) {
  return { kept: { ...first, name, qty }, droppedIds: others.map(({ id }) => id) };
}
