/** Marks the matching replies as stale, and fetches those in use. */
export async function restartQueries(queryClient, filters) {
  // A first fetch that is under way would otherwise be kept, though it began before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** The same for every reply at or under `paths`. */
export function readAgain(queryClient, ...paths) {
  const predicate = ({ queryKey: [key] }) => paths.some((path) => key.startsWith(path));
  restartQueries(queryClient, { predicate });
}
