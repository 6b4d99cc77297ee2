import { useController } from 'react-hook-form';
import { DayField } from './DayField';

/** A DayField bound to one field of a react-hook-form form. */
export function FormDayField({ control, name, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DayField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
