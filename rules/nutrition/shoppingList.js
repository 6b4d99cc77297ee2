import { foldText } from '../basics/text.js';
import { addQuantities, formatQuantity } from './quantities.js';

/** What to buy for `meals`, each one serving of a recipe. A recipe is cooked in whole batches. */
export function itemsForMeals(meals) {
  return [...new Set(meals)].flatMap((recipe) => {
    const batches = Math.ceil(meals.filter((meal) => meal === recipe).length / recipe.servings);
    return recipe.ingredients.map(({ name, qty, unit }) => ({
      name,
      qty: formatQuantity({ qty: qty * batches, unit }),
      checked: false,
      recipeId: recipe.id,
    }));
  });
}

function mergedInto(sameName, addition) {
  for (const item of sameName) {
    const qty = addQuantities(item.qty, addition.qty);
    if (qty) return { ...item, qty };
  }
  return null;
}

/**
 * The records to save so that `additions` are on her list. An addition joins an unchecked item
 * of the same name and unit; any other becomes a new item, with its quantity as written.
 */
export function addToList(items, additions, newId) {
  const changed = new Map();
  const uncheckedByName = new Map();
  function uncheckedLike({ name }) {
    const key = foldText(name);
    if (!uncheckedByName.has(key)) uncheckedByName.set(key, new Map());
    return uncheckedByName.get(key);
  }

  for (const item of items) if (!item.checked) uncheckedLike(item).set(item.id, item);
  for (const addition of additions) {
    const sameName = uncheckedLike(addition);
    const item = mergedInto(sameName.values(), addition) ?? { ...addition, id: newId() };
    sameName.set(item.id, item);
    changed.set(item.id, item);
  }
  return [...changed.values()];
}
