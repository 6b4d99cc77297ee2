import { useMutation, useQueryClient } from '@tanstack/react-query';
import { describeFailure } from '@/shared/copy/failures';
import { useServices } from '@/shared/state/useServices';
import { changePost, postPath } from '../utils/postCache';

/** A post's like as she last set it, shown before the server has answered. */
export function useLike(post) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const path = `${postPath(post.id)}/like`;

  const { mutate, isPending, variables, error } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: path },
    mutationFn: (wanted) => (wanted ? api.put(path) : api.delete(path)),
    onSuccess: ({ isLiked, likeCount }) => changePost(queryClient, post.id, { isLiked, likeCount }),
  });

  const isLiked = isPending ? variables : post.isLiked;
  return {
    isLiked,
    count: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggle: () => mutate(!isLiked),
    failure: error && describeFailure(error),
  };
}
