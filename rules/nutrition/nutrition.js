import { isPregnant } from '../profile/lifeStage.js';

export const GUIDE_KINDS = { guide: 'Guide', resource: 'Resource', template: 'Template' };

/** A guide that is only about losing fat waits while she is pregnant. */
export const guidesFor = (guides, profile) =>
  isPregnant(profile) ? guides.filter(({ goals }) => goals.join() !== 'lose_fat') : guides;

/** A recipe's tags say which meal it is for. */
export const MEALS = { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' };

const MEAL_TAGS = Object.keys(MEALS);

export const mealOf = (recipe) => MEAL_TAGS.find((meal) => recipe.tags.includes(meal));

/** The items for which `leads` holds, then the rest, each in the order given. */
export const withFirst = (items, leads) => [
  ...items.filter(leads),
  ...items.filter((item) => !leads(item)),
];

/** Every tag once: the meals in the order of the day, then the rest by name. */
export function tagsOf(recipes) {
  const tags = new Set(recipes.flatMap((recipe) => recipe.tags));
  return [...new Set([...MEAL_TAGS.filter((meal) => tags.has(meal)), ...[...tags].sort()])];
}

// A vegan recipe is vegetarian too, whether or not it says so.
export const withTags = (recipes, wanted) =>
  recipes.filter(({ tags, diets }) =>
    wanted.every((tag) => tags.includes(tag) || diets.includes(tag)),
  );
