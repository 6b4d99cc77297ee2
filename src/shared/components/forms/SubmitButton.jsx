import { Button } from '../controls/Button';
import { FieldError } from './FieldError';

/** Submits a `useSchemaForm` form. It says why that failed, since the field at fault may be scrolled out of view. */
export function SubmitButton({ form, ...button }) {
  const hasBadField = Object.keys(form.formState.errors).length > 0;
  return (
    <>
      <FieldError message={hasBadField ? 'Check what’s marked above.' : form.failure} />
      <Button busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}
