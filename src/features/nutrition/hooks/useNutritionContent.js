import { isLocked } from '@fourte/rules/entitlement';
import { goalFirst } from '@fourte/rules/nutrition';
import { useEffect, useMemo } from 'react';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useProfile } from '@/shared/state/useProfile';

/** A list from the server, with what suits her goal first and each item marked `locked` or not. */
function useContentList(path) {
  const query = useApiQuery(path);
  const { data, refetch } = query;
  const { entitled } = useEntitlement();
  const { goal } = useProfile().profile;

  // Previews that were kept from before she had a plan.
  const isOutdated = entitled && Boolean(data?.some(({ locked }) => locked));
  useEffect(() => {
    if (isOutdated) refetch();
  }, [isOutdated, refetch]);

  const items = useMemo(
    () =>
      goalFirst(data ?? [], goal).map((item) => ({
        ...item,
        suitsGoal: item.goals.includes(goal),
        locked: item.locked || isLocked(item, entitled),
      })),
    [data, goal, entitled],
  );
  return { query, items };
}

export const useRecipes = () => useContentList('/recipes');

export const useGuides = () => useContentList('/guides');

export const useMealPlans = () => useContentList('/meal-plans');
