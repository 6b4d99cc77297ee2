import { foldText } from '@fourte/rules/basics/text';

function toIngredient(line) {
  const [, qty, unit = '', name] = /^([\d.]+) (?:(g|ml|tsp|tbsp) )?(.+)$/.exec(line);
  return { name: name[0].toUpperCase() + name.slice(1), qty: Number(qty), unit };
}

/** A sample recipe, from one whose ingredients are a line like "2 eggs, 50 g spinach". Its figures are estimates. */
export function toRecipe(recipe) {
  const id = foldText(recipe.title).replace(/\W+/g, '-');
  return {
    ...recipe,
    id,
    photo: `thumbnails/sample.dish.${id}.webp`,
    ingredients: recipe.ingredients.split(', ').map(toIngredient),
  };
}
