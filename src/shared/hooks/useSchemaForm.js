import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction';

/**
 * A react-hook-form form checked by a schema from rules/, plus `submit`, `busy` and `failure`.
 * What the server says of a field shows at that field; any other error is the `failure`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });

  async function send(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = Object.entries(error.fields ?? {}).filter(
        ([name]) => name in defaultValues,
      );
      if (fieldErrors.length === 0) throw error;
      for (const [name, message] of fieldErrors) form.setError(name, { message });
    }
  }

  const { run, busy, failure } = useAction(() => form.handleSubmit(send)());
  return { ...form, submit: run, busy, failure };
}
