import { useMemo } from 'react';
import { newId } from '@/lib/newId';
import { oncePer } from '@/lib/oncePer';
import { useToday } from '../hooks/useToday';
import { useRecords } from './useRecords';

// Two devices may each have a record for one move, and the later one holds.
const latestByMove = oncePer((records) => {
  const oldestFirst = [...records].sort(
    (a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt),
  );
  return new Map(oldestFirst.map((record) => [record.moveId, record]));
});

/**
 * The option that she chose for each filmed move, on any of her devices.
 * To go back to the filmed move, she chooses its own id.
 */
export function useMoveChoices() {
  const { items, save } = useRecords('moveChoice');
  const today = useToday();
  return useMemo(() => {
    const latest = latestByMove(items);
    const choices = [...latest.values()];
    return {
      moveChoices: Object.fromEntries(choices.map(({ moveId, optionId }) => [moveId, optionId])),
      movesChosenToday: choices.filter(({ day }) => day === today).map(({ moveId }) => moveId),
      chooseMove: (moveId, optionId) =>
        save({ id: latest.get(moveId)?.id ?? newId(), moveId, optionId, day: today }),
    };
  }, [items, save, today]);
}
