import { addDays, daysBetween, localDay, mondayOf, weekdayOf } from '@fourte/rules/basics/days';
import { BREAKFASTS } from './nutrition/breakfasts.js';
import { DINNERS } from './nutrition/dinners.js';
import { GUIDES } from './nutrition/guides.js';
import { LUNCHES } from './nutrition/lunches.js';
import { SNACKS } from './nutrition/snacks.js';

const A_PAST_MONDAY = '2024-01-01';

// A week draws on a few recipes and repeats them, which keeps its shopping list short.
const MENUS = [
  { recipes: BREAKFASTS, picksByWeekday: [0, 1, 0, 1, 0, 2, 2] },
  { recipes: LUNCHES, picksByWeekday: [0, 0, 1, 1, 2, 2, 0] },
  { recipes: DINNERS, picksByWeekday: [0, 1, 0, 1, 2, 3, 2] },
  { recipes: SNACKS, picksByWeekday: [0, 1, 0, 1, 0, 1, 0] },
  { recipes: SNACKS, picksByWeekday: [2, 2, 2, 2, 2, 2, 1] },
];

function mealsOn(date) {
  const week = daysBetween(A_PAST_MONDAY, mondayOf(date)) / 7;
  return MENUS.map(({ recipes, picksByWeekday }) => {
    const pick = 3 * week + picksByWeekday[weekdayOf(date) - 1];
    return recipes.at(pick % recipes.length).id;
  });
}

function mealPlanFor(anyDay) {
  const month = anyDay.slice(0, 7);
  const days = Array.from({ length: 31 }, (_, offset) => addDays(`${month}-01`, offset))
    .filter((date) => date.startsWith(month))
    .map((date) => ({ date, recipeIds: mealsOn(date) }));
  return { id: `meals-${month}`, month, days };
}

/** Sample recipes and guides, with meal plans for the month of `now` and the next. */
export function sampleNutrition(now) {
  const thisMonth = mealPlanFor(localDay(now));
  return {
    recipes: [...BREAKFASTS, ...LUNCHES, ...DINNERS, ...SNACKS],
    guides: GUIDES,
    mealPlans: [thisMonth, mealPlanFor(addDays(thisMonth.days.at(-1).date, 1))],
  };
}
