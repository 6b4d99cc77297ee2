import { Sheet } from '../sheets/Sheet';
import { SubmitButton } from './SubmitButton';

/** A Sheet for a `useSchemaForm` form. It ends in `submitLabel`, unless it is given a `footer`. */
export function FormSheet({ form, submitLabel, ...sheet }) {
  return (
    <Sheet
      hasChanges={form.formState.isDirty}
      footer={<SubmitButton form={form} label={submitLabel} />}
      {...sheet}
    />
  );
}
