import { ACTIVITIES } from '@fourte/rules/workouts/logAnswers';
import { useController } from 'react-hook-form';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { DayAndMinutesFields } from './DayAndMinutesFields';

const byFive = (minutes, direction) => Math.max(5, Math.round(minutes) + 5 * direction);

/** The fields of a form for a walk, a run or a class that she took elsewhere. */
export function ActivityFields({ control }) {
  const { field: activity } = useController({ control, name: 'activity' });
  return (
    <>
      <ChipChoice
        label="Activity"
        options={ACTIVITIES}
        value={activity.value}
        onChange={activity.onChange}
      />
      <DayAndMinutesFields control={control} step={byFive} />
    </>
  );
}
