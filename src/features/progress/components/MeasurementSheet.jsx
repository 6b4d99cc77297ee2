import { MEASURES } from '@fourte/rules/measurements';
import { useController } from 'react-hook-form';
import { DayField } from '@/shared/components/DayField';
import { FormField } from '@/shared/components/FormField';
import { Sheet } from '@/shared/components/Sheet';
import { SubmitButton } from '@/shared/components/SubmitButton';
import { useToday } from '@/shared/hooks/useToday';
import { useMeasurementForm } from '../hooks/useMeasurementForm';

/** Edits `measurement`, or adds one without it. */
export function MeasurementSheet({ measurement, onClose }) {
  const today = useToday();
  const { form, units } = useMeasurementForm(measurement ?? { date: today }, onClose);
  const { field: date } = useController({ control: form.control, name: 'date' });

  return (
    <Sheet
      title={measurement ? 'Edit measurement' : 'Add measurement'}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save measurement" />}
    >
      <DayField label="Date" value={date.value} onChange={date.onChange} latest={today} />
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
