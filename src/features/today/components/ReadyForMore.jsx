import { countOf } from '@fourte/rules/basics/text';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { countRises } from '@fourte/rules/loads/overload';
import { useDeferredValue, useMemo } from 'react';
import { useClassQuery } from '@/shared/state/useCatalog';
import { historiesOf } from '@/shared/state/useExerciseHistories';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';

/** A line to end a text with, if any of her loads rises in this class. */
export function ReadyForMore({ classId, limit, profile }) {
  // The count reads her whole history, so it lets the screen draw first.
  const logs = useDeferredValue(useWorkoutLogs().logs, null);
  const { data: detail } = useClassQuery(classId);
  const rises = useMemo(() => {
    if (!detail || !logs) return 0;
    return countRises(personalClass(detail, profile, limit).moves, historiesOf(logs), profile);
  }, [detail, limit, logs, profile]);
  return rises > 0 && `\nYou’re ready for more on ${countOf(rises, 'move')}.`;
}
