import { useQueryClient } from '@tanstack/react-query';
import { useAction } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/state/useServices';
import { readAgain } from '@/shared/utils/readAgain';
import { CONVERSATIONS_PATH } from '../utils/threadCache';

export const BLOCKS_PATH = '/blocks';

/** `block()` for a confirmation to call, and the `unblocking` action. */
export function useBlocking(memberId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showChange = () =>
    readAgain(queryClient, BLOCKS_PATH, CONVERSATIONS_PATH, '/members', '/posts');

  return {
    block: () => api.post(BLOCKS_PATH, { memberId }).then(showChange),
    unblocking: useAction(() => api.delete(`${BLOCKS_PATH}/${memberId}`).then(showChange)),
  };
}
