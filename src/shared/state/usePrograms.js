import { blocksOf } from '@fourte/rules/programs/choose';
import { useApiQuery } from './useApiQuery';

const NONE = [];

/** Every program, and among them the method's `blocks`, oldest first. Both are empty until `query` has data. */
export function usePrograms() {
  const query = useApiQuery('/programs');
  const programs = query.data ?? NONE;
  return { query, programs, blocks: blocksOf(programs) };
}
