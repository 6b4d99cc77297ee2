import { measurementAsTyped } from '@fourte/rules/progress/measurements';
import { measurementFormSchema } from '@fourte/rules/schemas/measurement';
import { useState } from 'react';
import { newId } from '@/lib/newId';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useProfile } from '@/shared/state/useProfile';
import { useRecords } from '@/shared/state/useRecords';

/** The form for `measurement`, which is new if it has no id, and the `units` that its fields are in. */
export function useMeasurementForm(measurement, onSaved) {
  const { save } = useRecords('measurement');
  // Both are fixed while the form is open: a second Save is the same record, and
  // units changed on another device can't turn the kilograms that she typed into pounds.
  const [id] = useState(() => measurement.id ?? newId());
  const [units] = useState(useProfile().profile.units);

  const form = useSchemaForm({
    schema: measurementFormSchema(measurement, units),
    defaultValues: measurementAsTyped(measurement, units),
    async onSubmit(values) {
      await save({ ...values, id });
      onSaved();
    },
  });
  return { form, units };
}
