import WifiOff from '@lucide/icons/icons/wifi-off';
import { describeFailure, failures } from '../../copy/failures';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

/**
 * Draws a query's data, cached or fresh. Until there is some: a spinner, an offline notice or a retry row.
 *
 * @param {(data: any) => React.ReactNode} [props.children]
 */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children?.(query.data);
  if (query.isPaused) {
    return <Notice tone="warning" icon={WifiOff} message={failures.notOnDevice} />;
  }
  if (!query.isError) return <Spinner />;
  return (
    <Notice
      tone="error"
      message={describeFailure(query.error)}
      action={query.error.status !== 404 && { label: 'Retry', onPress: query.refetch }}
    />
  );
}
