import { activitySchema } from '@fourte/rules/schemas/schedule';
import { ACTIVITIES } from '@fourte/rules/workouts/logAnswers';
import { useState } from 'react';
import { Text } from 'react-native';
import { ActivityFields } from '@/features/workouts/components/ActivityFields';
import { useSaveLog } from '@/features/workouts/hooks/useSaveLog';
import { newId } from '@/lib/newId';
import { FormSheet } from '@/shared/components/forms/FormSheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useToday } from '@/shared/hooks/useToday';
import { useServices } from '@/shared/state/useServices';
import { text } from '@/shared/theme';

/** Logs a walk, a run or a class that she took elsewhere. */
export function ActivitySheet({ onClose }) {
  const { clock } = useServices();
  const save = useSaveLog();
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

  return (
    <FormSheet form={form} title="Log an activity" onClose={onClose} submitLabel="Save activity">
      <Text style={text.secondary}>
        It counts toward your minutes and your streak. Your workouts stay where they are.
      </Text>
      <ActivityFields control={form.control} />
    </FormSheet>
  );
}
