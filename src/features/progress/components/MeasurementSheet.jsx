import { enteredAtOf, measurementAsTyped, MEASURES } from '@fourte/rules/progress/measurements';
import { measurementFormSchema } from '@fourte/rules/schemas/measurement';
import { useState } from 'react';
import { newId } from '@/lib/newId';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { FormField } from '@/shared/components/forms/FormField';
import { FormSheet } from '@/shared/components/forms/FormSheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useToday } from '@/shared/hooks/useToday';
import { useProfile } from '@/shared/state/useProfile';
import { useRecords } from '@/shared/state/useRecords';

/** The form for `measurement`, which is new if it has no id, and the `units` that its fields are in. */
function useMeasurementForm(measurement, onSaved) {
  const { save } = useRecords('measurement');
  // Both are fixed while the form is open: a second Save is the same record, and
  // units changed on another device can't turn the kilograms that she typed into pounds.
  const [id] = useState(() => measurement.id ?? newId());
  const [units] = useState(useProfile().profile.units);

  const form = useSchemaForm({
    schema: measurementFormSchema(measurement, units),
    defaultValues: measurementAsTyped(measurement, units),
    async onSubmit(values) {
      await save({ ...values, id, enteredAt: enteredAtOf(measurement) });
      onSaved();
    },
  });
  return { form, units };
}

/** Edits `measurement`, or adds one without it. */
export function MeasurementSheet({ measurement, onClose }) {
  const today = useToday();
  const { form, units } = useMeasurementForm(measurement ?? { date: today }, onClose);

  return (
    <FormSheet
      form={form}
      title={measurement ? 'Edit measurement' : 'Add measurement'}
      onClose={onClose}
      submitLabel="Save measurement"
    >
      <FormDayField control={form.control} name="date" label="Date" latest={today} />
      {MEASURES.map(({ field, label, unitIn }) => (
        <FormField
          key={field}
          control={form.control}
          name={field}
          label={`${label} (${unitIn[units].symbol})`}
          inputMode="decimal"
          onSubmitEditing={form.submit}
        />
      ))}
    </FormSheet>
  );
}
