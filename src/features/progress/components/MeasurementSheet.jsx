import { MEASURES } from '@fourte/rules/progress/measurements';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { FormField } from '@/shared/components/forms/FormField';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useToday } from '@/shared/hooks/useToday';
import { useMeasurementForm } from '../hooks/useMeasurementForm';

/** Edits `measurement`, or adds one without it. */
export function MeasurementSheet({ measurement, onClose }) {
  const today = useToday();
  const { form, units } = useMeasurementForm(measurement ?? { date: today }, onClose);

  return (
    <Sheet
      title={measurement ? 'Edit measurement' : 'Add measurement'}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save measurement" />}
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
    </Sheet>
  );
}
