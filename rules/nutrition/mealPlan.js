import { weekdayOf, weekOf } from '../basics/days.js';
import { suitsHer } from './diets.js';
import { mealOf } from './nutrition.js';

const MAIN_MEALS = ['lunch', 'dinner'];

/** Mondays stay open in a locked meal plan, as a taste of each week. */
export const isPreviewDay = (date) => weekdayOf(date) === 1;

/** The recipes that she could have for a `meal`. Lunches and dinners stand in for each other when there are none. */
export function choicesFor(meal, recipes, profile) {
  const suitable = recipes.filter((recipe) => suitsHer(recipe, profile));
  if (!meal) return suitable;
  const same = suitable.filter(({ tags }) => tags.includes(meal));
  return same.length > 0 || !MAIN_MEALS.includes(meal)
    ? same
    : suitable.filter((recipe) => MAIN_MEALS.includes(mealOf(recipe)));
}

/** The published days of the week that holds `day`. Where two meal plans have a date, the first wins. */
function plannedDays(mealPlans, day) {
  return weekOf(day).flatMap((date) => {
    const isThatDay = (mealDay) => mealDay.date === date;
    const mealPlan = mealPlans.find(({ days }) => days.some(isThatDay));
    if (!mealPlan) return [];
    return { ...mealPlan.days.find(isThatDay), locked: mealPlan.locked && !isPreviewDay(date) };
  });
}

/**
 * Returns `replace(planned, sameDay)`, which finds a recipe for her in place of one that doesn't suit her.
 * It keeps to one replacement all week, so that leftovers still work, and otherwise favors variety.
 */
function createReplacer(days, recipes, profile) {
  const chosenFor = new Map();
  const uses = new Map(days.flatMap(({ recipeIds }) => recipeIds).map((id) => [id, 1]));
  const usesOf = ({ id }) => uses.get(id) ?? 0;
  // A recipe that comes out midweek mustn't change the meals that she has shopped for.
  const isLate = ({ publishedAt }) => publishedAt >= days[0].date;

  return function replace(planned, sameDay) {
    const usual = chosenFor.get(planned);
    if (usual && !sameDay.includes(usual)) return usual;
    const gapOf = ({ kcal }) => Math.abs(kcal - planned.kcal);
    const [best] = choicesFor(mealOf(planned), recipes, profile).sort(
      (a, b) =>
        sameDay.includes(a) - sameDay.includes(b) ||
        isLate(a) - isLate(b) ||
        usesOf(a) - usesOf(b) ||
        gapOf(a) - gapOf(b) ||
        (a.id < b.id ? -1 : 1),
    );
    if (best && !usual) {
      chosenFor.set(planned, best);
      uses.set(best.id, usesOf(best) + 1);
    }
    return best;
  };
}

/** Her swaps of one meal, the latest first. Two devices may each have made one. */
export const swapsOf = (swaps, { date, slot }) =>
  swaps
    .filter((swap) => swap.date === date && swap.slot === slot)
    .sort((a, b) => (a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1));

/**
 * Her open `days` of the week that holds `day`. `hasLocks` says that a day or a recipe is locked.
 *
 * Each of a day's `meals` is `{date, slot, meal, suggested, recipe}`. `suggested` is the instructor's
 * recipe or its replacement, and `recipe` is that or her own swap. Both are undefined where nothing suits her.
 */
export function mealsOfWeek({ mealPlans, recipes, swaps = [], profile }, day) {
  const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
  const week = plannedDays(mealPlans, day);
  const openDays = week.filter(({ locked }) => !locked);
  const replace = createReplacer(openDays, recipes, profile);

  function mealsOn({ date, recipeIds }) {
    const sameDay = recipeIds.map((id) => recipesById.get(id));
    return recipeIds.map((id, slot) => {
      const planned = recipesById.get(id);
      const suggested =
        planned && !suitsHer(planned, profile) ? replace(planned, sameDay) : planned;
      sameDay.push(suggested);
      const swapped = recipesById.get(swapsOf(swaps, { date, slot })[0]?.recipeId);
      const recipe = swapped && suitsHer(swapped, profile) ? swapped : suggested;
      return { date, slot, meal: planned && mealOf(planned), suggested, recipe };
    });
  }

  const days = openDays.map((mealDay) => ({ date: mealDay.date, meals: mealsOn(mealDay) }));
  return { days, hasLocks: [...week, ...recipesOf(days)].some(({ locked }) => locked) };
}

/** The recipe of every meal on `days`, as often as she has it. */
export const recipesOf = (days) =>
  days.flatMap(({ meals }) => meals.flatMap(({ recipe }) => recipe ?? []));

/** Whether any meals are planned before, and after, the week that holds `day`. */
export function hasMealsAround(mealPlans, day) {
  const week = weekOf(day);
  const allDays = mealPlans.flatMap(({ days }) => days);
  return {
    hasEarlier: allDays.some(({ date }) => date < week[0]),
    hasLater: allDays.some(({ date }) => date > week.at(-1)),
  };
}
