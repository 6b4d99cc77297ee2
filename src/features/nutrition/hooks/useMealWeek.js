import { mealsOfWeek, swapsOf } from '@fourte/rules/nutrition/mealPlan';
import { useMemo } from 'react';
import { newId } from '@/lib/newId';
import { useRecords } from '@/shared/state/useRecords';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { useMealPlans, useRecipes } from './useNutritionContent';

/** Her meals for the week that starts on `monday`; see `mealsOfWeek`. `waitingFor` is a query without data yet. */
export function useMealWeek(monday) {
  const { query: mealPlansQuery, items: mealPlans } = useMealPlans();
  const { query: recipesQuery, items: recipes } = useRecipes();
  const { items: swaps, save, remove } = useRecords('mealSwap');
  const profile = useTrainingProfile();

  function swapMeal({ date, slot, suggested }, recipe) {
    const ids = swapsOf(swaps, { date, slot }).map(({ id }) => id);
    if (recipe.id === suggested?.id) return remove(...ids);
    return save({ id: ids[0] ?? newId(), date, slot, recipeId: recipe.id });
  }

  return {
    ...useMemo(
      () => mealsOfWeek({ mealPlans, recipes, swaps, profile }, monday),
      [mealPlans, recipes, swaps, profile, monday],
    ),
    waitingFor: [mealPlansQuery, recipesQuery].find(({ data }) => !data),
    mealPlans,
    recipes,
    swapMeal,
  };
}
