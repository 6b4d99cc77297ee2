import { Loaded } from './Loaded';

/** The spinner or retry row at the end of a list that already shows something. */
export function MoreStatus({ isLoading, error, onRetry }) {
  if (!isLoading && !error) return null;
  return <Loaded query={{ isError: !isLoading, error, refetch: onRetry }} />;
}
