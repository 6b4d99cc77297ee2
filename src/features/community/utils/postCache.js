import { changePages, removeItem } from '@/shared/utils/pagedCache';
import { readAgain } from '@/shared/utils/readAgain';

export const POSTS_PATH = '/posts';

export const postPath = (id) => `${POSTS_PATH}/${id}`;

/** Sets `fields` on a post, both in the feed and on its own page. */
export function changePost(queryClient, id, fields) {
  const change = (post) => (post?.id === id ? { ...post, ...fields } : post);
  changePages(queryClient, POSTS_PATH, (posts) => posts.map(change));
  queryClient.setQueryData([postPath(id)], change);
}

/** Deletes a post or a comment from the server and from its list. One that is already gone counts as done. */
export async function deleteListed({ api, queryClient }, { path, listPath, id }) {
  await api.delete(path).catch((error) => {
    if (error.status !== 404) throw error;
  });
  removeItem(queryClient, listPath, id);
}

/** For a post that the server says is gone: it leaves the feed, and its own page says so. */
export function dropPost(queryClient, id) {
  removeItem(queryClient, POSTS_PATH, id);
  readAgain(queryClient, postPath(id));
}
