import { useRecords } from '@/shared/state/useRecords';
import { useAddedWeights } from './useAddedWeights';

/** Returns `save(log)`, which also adds any new weight in the log to her dumbbells. */
export function useSaveLog() {
  const { items, save } = useRecords('workoutLog');
  const { addWeightsOf } = useAddedWeights();
  return async (log) => {
    const before = items.find(({ id }) => id === log.id);
    await save(log);
    await addWeightsOf(log, before);
  };
}
