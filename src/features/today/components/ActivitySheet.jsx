import { activitySchema } from '@fourte/rules/schemas/schedule';
import { ACTIVITIES } from '@fourte/rules/workouts/logAnswers';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { newId } from '@/lib/newId';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { FormCounter } from '@/shared/components/forms/FormCounter';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useToday } from '@/shared/hooks/useToday';
import { useServices } from '@/shared/state/useServices';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange, text } from '@/shared/theme';

const MINUTES = { symbol: 'min' };

const byFive = (minutes, direction) => Math.max(5, Math.round(minutes) + 5 * direction);

/** Logs a walk, a run or a class that she took elsewhere. */
export function ActivitySheet({ onClose }) {
  const { clock } = useServices();
  const { save } = useWorkoutLogs();
  const today = useToday();
  const [id] = useState(newId);
  const form = useSchemaForm({
    schema: activitySchema,
    defaultValues: { activity: 'walk', minutes: 30, day: today },
    async onSubmit(values) {
      const startedAt = new Date(clock.now()).toISOString();
      await save({ ...values, id, title: ACTIVITIES[values.activity], startedAt, loads: [] });
      onClose();
    },
  });
  const { control } = form;
  const { field: activity } = useController({ control, name: 'activity' });

  return (
    <Sheet
      title="Log an activity"
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save activity" />}
    >
      <Text style={text.secondary}>
        It counts toward your minutes and your streak. Your workouts stay where they are.
      </Text>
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
    </Sheet>
  );
}
