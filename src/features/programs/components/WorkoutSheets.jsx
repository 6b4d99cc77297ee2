import { AdjustTodaySheet } from './AdjustTodaySheet';
import { BreakSheet } from './BreakSheet';
import { MoveWorkoutSheet } from './MoveWorkoutSheet';

/**
 * The sheets that fit one workout into her life, which lead to one another.
 *
 * @param {'adjust'|'move'|'break'} props.sheet - The one that is open. Any other value shows none.
 * @param [props.workout] - `{lesson, enrollment?, day?}`.
 * @param props.onChange - Takes the next sheet, or null.
 */
export function WorkoutSheets({ sheet, workout, agenda, onChange }) {
  const close = () => onChange(null);
  const entry = agenda.schedule.find(({ day }) => day === workout?.day);
  if (sheet === 'break') return <BreakSheet onClose={close} />;
  if (sheet === 'move' && entry) {
    return <MoveWorkoutSheet entry={entry} agenda={agenda} onClose={close} />;
  }
  if (sheet !== 'adjust' || !workout?.lesson) return null;
  return (
    <AdjustTodaySheet
      workout={workout}
      onMove={entry && (() => onChange('move'))}
      onBreak={() => onChange('break')}
      onClose={close}
    />
  );
}
