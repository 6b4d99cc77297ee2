import { goalFirst } from '@fourte/rules/nutrition/nutrition';
import { isLocked } from '@fourte/rules/plans/entitlement';
import { useMemo } from 'react';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useProfile } from '@/shared/state/useProfile';

/** A list from the server, with what suits her goal first and each item marked `locked` or not. */
function useContentList(path) {
  const query = useApiQuery(path);
  const { entitled } = useEntitlement();
  const { goal } = useProfile().profile;

  const items = useMemo(
    () =>
      goalFirst(query.data ?? [], goal).map((item) => ({
        ...item,
        suitsGoal: item.goals.includes(goal),
        locked: item.locked || isLocked(item, entitled),
      })),
    [query.data, goal, entitled],
  );
  return { query, items };
}

export const useRecipes = () => useContentList('/recipes');

export const useGuides = () => useContentList('/guides');

export const useMealPlans = () => useContentList('/meal-plans');
