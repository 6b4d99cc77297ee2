import { useApiQuery } from './useApiQuery';

const NONE = [];
const indexes = new WeakMap();

// Each reply is indexed once, however many components ask for it.
function indexById(items) {
  if (!indexes.has(items)) indexes.set(items, new Map(items.map((item) => [item.id, item])));
  return indexes.get(items);
}

/** Every published class, newest first. Both are empty until `query` has data. */
export function useClasses() {
  const query = useApiQuery('/classes');
  const classes = query.data ?? NONE;
  return { query, classes, classesById: indexById(classes) };
}

/** Every move, by name. */
export function useMoves() {
  const query = useApiQuery('/moves');
  const moves = query.data ?? NONE;
  return { query, moves, movesById: indexById(moves) };
}

export const classPath = (classId) => `/classes/${encodeURIComponent(classId)}`;

/** The query for one class with its timed moves and, if she may play it, its `videoUrl`. */
export const useClassQuery = (classId, options) => useApiQuery(classPath(classId), options);
