import { check } from '@fourte/rules/schemas/check';
import { ReadableError } from '@/lib/ReadableError';

/** The input as its schema cleans it, or an error with its first problem. */
export function requireValid(schema, input) {
  const { value, problems } = check(schema, input);
  if (problems) throw new ReadableError(problems[0].message);
  return value;
}
