import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/shared/state/useServices';
import { addMessages, threadPath, threadQuery } from '../utils/threadCache';

const KEPT_MESSAGES = 200;
const NONE = [];

/** A conversation's stored messages, oldest first, and the loading of `earlier` ones. */
export function useThread(conversationId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const path = threadPath(conversationId);

  const query = useQuery(threadQuery(api, conversationId));
  const messages = query.data ?? NONE;

  const earlier = useMutation({
    mutationFn: (cursor) => api.get(path, { cursor }),
    onSuccess: ({ items }) => addMessages(queryClient, conversationId, items),
  });

  function loadEarlier() {
    const oldest = messages[0]?.position;
    if (oldest > 1 && !earlier.isPending) earlier.mutate(oldest);
  }

  useEffect(
    () => () => queryClient.setQueryData([path], (thread) => thread?.slice(-KEPT_MESSAGES)),
    [queryClient, path],
  );

  return { query, messages, earlier, loadEarlier };
}
