import { dietsOf, pregnancyCautionsOf } from '@fourte/rules/nutrition/diets';
import { sampleNutrition } from '../../dev/samples/nutrition.js';

export function recipeOf(fields) {
  return {
    id: 'yogurt-bowl',
    title: 'Yogurt Bowl',
    kcal: 300,
    protein: 20,
    servings: 1,
    tags: ['breakfast'],
    ingredients: [{ name: 'Yogurt', qty: 150, unit: 'g' }],
    steps: ['Spoon it into a bowl.'],
    goals: [],
    premium: true,
    ...fields,
  };
}

const asServed = (recipe) => ({
  ...recipe,
  diets: dietsOf(recipe),
  pregnancyCautions: pregnancyCautionsOf(recipe),
});

/** `recipeOf(fields)`, with what the server works out for it. */
export const servedRecipeOf = (fields) => asServed(recipeOf(fields));

export const sampleRecipes = () => sampleNutrition(0).recipes.map(asServed);

/** A month's plan, from the recipe ids of each date. */
export function mealPlanOf(recipeIdsByDate, fields) {
  const days = Object.entries(recipeIdsByDate).map(([date, recipeIds]) => ({ date, recipeIds }));
  const month = days[0].date.slice(0, 7);
  return { id: `meals-${month}`, month, days, goals: [], premium: true, ...fields };
}
