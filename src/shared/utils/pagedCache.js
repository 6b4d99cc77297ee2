import { restartQueries } from './readAgain';

/** Rewrites what is held of a paged list. `change` gets each page's items, and the page's index. */
export function changePages(queryClient, path, change) {
  const { data, dataUpdatedAt, fetchStatus } = queryClient.getQueryState([path]) ?? {};
  // A fetch that began before the change would undo it.
  if (!data || fetchStatus !== 'idle') restartQueries(queryClient, { queryKey: [path] });
  if (!data) return;
  const pages = data.pages.map((page, index) => ({ ...page, items: change(page.items, index) }));
  queryClient.setQueryData([path], { ...data, pages }, { updatedAt: dataUpdatedAt });
}

export function removeItem(queryClient, path, id) {
  changePages(queryClient, path, (items) => items.filter((item) => item.id !== id));
}

export function addNewest(queryClient, path, item) {
  removeItem(queryClient, path, item.id);
  changePages(queryClient, path, (items, index) => (index === 0 ? [item, ...items] : items));
}
