import { postSchema } from '@fourte/rules/schemas/community';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useListedItem, usePagedQuery } from '@/shared/state/usePagedQuery';
import { useServices } from '@/shared/state/useServices';
import { addNewest, removeItem } from '@/shared/utils/pagedCache';
import { requireValid } from '@/shared/utils/requireValid';
import { deleteListed, postPath, POSTS_PATH } from '../utils/postCache';

/** The feed. Its tab stays mounted, so it is refreshed when she comes back to it. */
export function useFeed() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ queryKey: [POSTS_PATH], type: 'active', stale: true });
    }, [queryClient]),
  );
  return usePagedQuery(POSTS_PATH);
}

export function usePost(id) {
  const queryClient = useQueryClient();
  const query = useListedItem(POSTS_PATH, id);
  const isGone = query.error?.status === 404;
  useEffect(() => {
    if (isGone) removeItem(queryClient, POSTS_PATH, id);
  }, [queryClient, id, isGone]);
  return { query, isGone };
}

export function usePosting() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return {
    async publish(draft) {
      addNewest(
        queryClient,
        POSTS_PATH,
        await api.post(POSTS_PATH, requireValid(postSchema, draft)),
      );
    },
    remove: (id) =>
      deleteListed({ api, queryClient }, { path: postPath(id), listPath: POSTS_PATH, id }),
  };
}
