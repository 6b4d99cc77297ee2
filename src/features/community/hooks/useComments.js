import { commentSchema } from '@fourte/rules/schemas/community';
import { useQueryClient } from '@tanstack/react-query';
import { usePagedQuery } from '@/shared/state/usePagedQuery';
import { useServices } from '@/shared/state/useServices';
import { addNewest } from '@/shared/utils/pagedCache';
import { readAgain } from '@/shared/utils/readAgain';
import { requireValid } from '@/shared/utils/requireValid';
import { changePost, deleteListed, postPath } from '../utils/postCache';

/** A post's comments, newest first, with `add` and `remove`. */
export function useComments(post) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const path = `${postPath(post.id)}/comments`;

  function recount(change) {
    changePost(queryClient, post.id, { commentCount: post.commentCount + change });
    readAgain(queryClient, postPath(post.id));
  }

  return {
    ...usePagedQuery(path, { staleTime: 0 }),
    async add(draft) {
      addNewest(queryClient, path, await api.post(path, requireValid(commentSchema, draft)));
      recount(1);
    },
    async remove(id) {
      await deleteListed({ api, queryClient }, { path: `/comments/${id}`, listPath: path, id });
      recount(-1);
    },
  };
}
