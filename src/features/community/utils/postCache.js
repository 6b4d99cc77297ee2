import { changePages } from '@/shared/utils/pagedCache';

export const POSTS_PATH = '/posts';

export const postPath = (id) => `${POSTS_PATH}/${id}`;

/** Sets `fields` on a post, both in the feed and on its own page. */
export function changePost(queryClient, id, fields) {
  const change = (post) => (post?.id === id ? { ...post, ...fields } : post);
  changePages(queryClient, POSTS_PATH, (posts) => posts.map(change));
  queryClient.setQueryData([postPath(id)], change);
}
