import { ReadableError } from '@/lib/ReadableError';

/** The one place where unexpected errors are recorded. */
export function reportProblem(error) {
  if (!(error instanceof ReadableError)) console.error(error);
}
