import { weekdayOf, weekOf } from '../basics/days.js';

export const GUIDE_KINDS = { guide: 'Guide', resource: 'Resource', template: 'Template' };

/** What suits her goal, then the rest, each in the order given. */
export function goalFirst(items, goal) {
  const suits = ({ goals }) => goals.includes(goal);
  return [...items.filter(suits), ...items.filter((item) => !suits(item))];
}

export const tagsOf = (recipes) => [...new Set(recipes.flatMap(({ tags }) => tags))].sort();

export const withTags = (recipes, wanted) =>
  recipes.filter(({ tags }) => wanted.every((tag) => tags.includes(tag)));

/** Mondays stay open in a locked meal plan, as a taste of each week. */
export const isPreviewDay = (date) => weekdayOf(date) === 1;

/**
 * The open `{date, meals}` of the week that holds `day`, from whichever months' plans cover it.
 * Where two plans have a date, the first wins. `hasLocks` says that a day or a recipe is locked.
 */
export function mealsOfWeek(mealPlans, recipes, day) {
  const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
  const allDays = mealPlans.flatMap((mealPlan) =>
    mealPlan.days.map((mealDay) => ({
      ...mealDay,
      locked: mealPlan.locked && !isPreviewDay(mealDay.date),
    })),
  );
  const week = weekOf(day).flatMap((date) => allDays.find((other) => other.date === date) ?? []);
  const days = week
    .filter(({ locked }) => !locked)
    .map(({ date, recipeIds }) => ({
      date,
      meals: recipeIds.flatMap((id) => recipesById.get(id) ?? []),
    }));
  const parts = [...week, ...days.flatMap(({ meals }) => meals)];
  return { days, hasLocks: parts.some(({ locked }) => locked) };
}

/** Whether any meals are planned before, and after, the week that holds `day`. */
export function hasMealsAround(mealPlans, day) {
  const week = weekOf(day);
  const allDays = mealPlans.flatMap(({ days }) => days);
  return {
    hasEarlier: allDays.some(({ date }) => date < week[0]),
    hasLater: allDays.some(({ date }) => date > week.at(-1)),
  };
}
