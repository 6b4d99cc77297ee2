import { BreakSheet } from '@/features/programs/components/BreakSheet';
import { WorkoutSheets } from '@/features/programs/components/WorkoutSheets';
import { ActivitySheet } from './ActivitySheet';

/** Today's sheets come with the second load, which keeps the form libraries out of the first. */
export function TodaySheets({ currentBreak, ...props }) {
  const close = () => props.onChange(null);
  if (props.sheet === 'activity') return <ActivitySheet onClose={close} />;
  if (props.sheet === 'currentBreak') return <BreakSheet edited={currentBreak} onClose={close} />;
  return <WorkoutSheets {...props} />;
}
