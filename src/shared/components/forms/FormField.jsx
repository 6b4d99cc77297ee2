import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to one field of a react-hook-form form. */
export function FormField({ control, name, ...rest }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...rest}
    />
  );
}
