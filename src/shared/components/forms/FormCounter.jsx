import { useController } from 'react-hook-form';
import { Counter } from './Counter';

/** A Counter bound to one field of a react-hook-form form. */
export function FormCounter({ control, name, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Counter
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
