import { workoutLogSchema } from '@fourte/rules/schemas/workoutLog';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { SheetQuestion } from '@/shared/components/sheets/SheetQuestion';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useToday } from '@/shared/hooks/useToday';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { LogFields } from './LogFields';

export function EditLogSheet({ log, title, onClose }) {
  const { save, remove } = useWorkoutLogs();
  const today = useToday();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useSchemaForm({
    schema: workoutLogSchema,
    defaultValues: log,
    async onSubmit(corrected) {
      await save({ ...corrected, id: log.id });
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        isDeleting ? (
          <SheetQuestion
            question="Delete this workout? Its minutes and loads leave your history, and its program day opens again."
            cancelLabel="Keep it"
            confirmLabel="Delete"
            onCancel={() => setIsDeleting(false)}
            onConfirm={() => remove(log.id).then(onClose)}
          />
        ) : (
          <SubmitButton form={form} label="Save changes" />
        )
      }
    >
      <LogFields control={form.control} />
      <FormDayField control={form.control} name="day" label="Day" latest={today} />
      <Button label="Delete workout" variant="danger" onPress={() => setIsDeleting(true)} />
    </Sheet>
  );
}
