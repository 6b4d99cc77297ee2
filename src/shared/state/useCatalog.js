import { oncePer } from '@/lib/oncePer';
import { useApiQuery } from './useApiQuery';

const NONE = [];

const indexById = oncePer((items) => new Map(items.map((item) => [item.id, item])));

/** Every published class, newest first. Both are empty until `query` has data. */
export function useClasses() {
  const query = useApiQuery('/classes');
  const classes = query.data ?? NONE;
  return { query, classes, classesById: indexById(classes) };
}

/** The `{id, title, replacementId}` of each class that the instructor has taken down, by id. */
export const useWithdrawnClasses = (options) =>
  indexById(useApiQuery('/withdrawn-classes', options).data ?? NONE);

/** Every move, by name. */
export function useMoves() {
  const query = useApiQuery('/moves');
  const moves = query.data ?? NONE;
  return { query, moves, movesById: indexById(moves) };
}

/** Returns `nameOf(moveId)`, which makes do with the id until the moves are on the device. */
export function useMoveName() {
  const { movesById } = useMoves();
  return (moveId) => movesById.get(moveId)?.name ?? moveId.replace(/-+/g, ' ');
}

export const classPath = (classId) => `/classes/${encodeURIComponent(classId)}`;

/** The query for one class with its timed moves and, if she may play it, its `videoUrl`. */
export const useClassQuery = (classId, options) => useApiQuery(classPath(classId), options);
