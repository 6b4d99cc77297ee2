import { useApiQuery } from './useApiQuery';

const NONE = [];

/** Every program, and among them the method's `blocks`, oldest first. Both are empty until `query` has data. */
export function usePrograms() {
  const query = useApiQuery('/programs');
  const programs = query.data ?? NONE;
  const blocks = programs
    .filter(({ blockNumber }) => blockNumber)
    .sort((a, b) => a.blockNumber - b.blockNumber);
  return { query, programs, blocks, latestBlock: blocks.filter(({ released }) => released).at(-1) };
}
