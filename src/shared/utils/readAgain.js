/** Marks every reply under `paths` as stale, and fetches those in use. */
export function readAgain(queryClient, ...paths) {
  const predicate = ({ queryKey: [key] }) => paths.some((path) => key.startsWith(path));
  // A first fetch that is under way would otherwise be kept, though it began before the change.
  queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
}
