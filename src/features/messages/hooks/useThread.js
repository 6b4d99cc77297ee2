import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/shared/state/useServices';
import { addMessages, catchUp, threadPath } from '../utils/threadCache';

const KEPT_MESSAGES = 200;
const NONE = [];

/** A conversation's stored messages, oldest first, and the loading of `earlier` ones. */
export function useThread(conversationId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const path = threadPath(conversationId);

  const query = useQuery({
    queryKey: [path],
    queryFn: () => catchUp(queryClient, api, conversationId),
    staleTime: 0,
    // Merging already keeps each message's identity, wherever it moves to.
    structuralSharing: false,
  });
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
