import { cautionsFor, suitsHer } from '@fourte/rules/nutrition/diets';
import { guidesFor, withFirst } from '@fourte/rules/nutrition/nutrition';
import { isLocked } from '@fourte/rules/plans/entitlement';
import { goalOf } from '@fourte/rules/profile/lifeStage';
import { useMemo } from 'react';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';

/** A list from the server, with what suits her goal first and each item marked `locked` or not. */
function useContentList(path) {
  const query = useApiQuery(path);
  const { entitled } = useEntitlement();
  const goal = goalOf(useTrainingProfile());

  const items = useMemo(() => {
    const marked = (query.data ?? []).map((item) => ({
      ...item,
      suitsGoal: item.goals.includes(goal),
      locked: item.locked || isLocked(item, entitled),
    }));
    return withFirst(marked, ({ suitsGoal }) => suitsGoal);
  }, [query.data, goal, entitled]);
  return { query, items };
}

/** The recipes, with those that suit her diet and life stage first. Each has her `cautions`. */
export function useRecipes() {
  const { query, items: recipes } = useContentList('/recipes');
  const profile = useTrainingProfile();
  const items = useMemo(() => {
    const marked = recipes.map((recipe) => ({
      ...recipe,
      cautions: cautionsFor(recipe, profile),
      suitsGoal: recipe.suitsGoal && suitsHer(recipe, profile),
    }));
    return withFirst(marked, (recipe) => suitsHer(recipe, profile));
  }, [recipes, profile]);
  return { query, items };
}

export function useGuides() {
  const { query, items } = useContentList('/guides');
  return { query, items: guidesFor(items, useTrainingProfile()) };
}

export const useMealPlans = () => useContentList('/meal-plans');
