import { ACTIVITIES } from '@fourte/rules/workouts/logAnswers';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { FormCounter } from '@/shared/components/forms/FormCounter';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { useToday } from '@/shared/hooks/useToday';
import { arrange, text } from '@/shared/theme';

const MINUTES = { symbol: 'min' };

const byFive = (minutes, direction) => Math.max(5, Math.round(minutes) + 5 * direction);

/** The fields of a form for a walk, a run or a class that she took elsewhere. */
export function ActivityFields({ control }) {
  const today = useToday();
  const { field: activity } = useController({ control, name: 'activity' });
  return (
    <>
      <ChipChoice
        label="Activity"
        options={ACTIVITIES}
        value={activity.value}
        onChange={activity.onChange}
      />
      <View style={arrange.tight}>
        <Text style={text.label}>Minutes</Text>
        <View style={arrange.row}>
          <FormCounter
            control={control}
            name="minutes"
            label="Minutes"
            unit={MINUTES}
            step={byFive}
          />
        </View>
      </View>
      <FormDayField control={control} name="day" label="Date" latest={today} />
    </>
  );
}
