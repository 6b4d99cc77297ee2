import { MEASURES } from '@fourte/rules/measurements';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/shared/components/Button';
import { DayField } from '@/shared/components/DayField';
import { FieldError } from '@/shared/components/FieldError';
import { FormField } from '@/shared/components/FormField';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { useToday } from '@/shared/hooks/useToday';
import { useMeasurementForm } from '../hooks/useMeasurementForm';

/** Edits `measurement`, or adds one without it. */
export function MeasurementSheet({ measurement, onClose }) {
  const today = useToday();
  const { form, units } = useMeasurementForm(measurement ?? { date: today }, onClose);
  const { field: date } = useController({ control: form.control, name: 'date' });
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Sheet
      title={measurement ? 'Edit measurement' : 'Add measurement'}
      onClose={form.formState.isDirty ? () => setIsLeaving(true) : onClose}
      footer={
        <>
          {isLeaving && (
            <Notice
              tone="warning"
              message="Close without saving?"
              action={{ label: 'Discard', onPress: onClose }}
            />
          )}
          <FieldError message={form.failure} />
          <Button label="Save measurement" busy={form.busy} onPress={form.submit} />
        </>
      }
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
