import { RECORD_NAMES } from '../../copy/records';
import { useAction } from '../../hooks/useAction';
import { useUnsynced } from '../../state/useRecords';
import { Notice } from './Notice';

/** Tells her of each change that the server rejected, and lets her discard it. */
export function SyncProblems() {
  const { changes, discard } = useUnsynced();
  const { run, failure } = useAction(discard);
  return changes
    .filter(({ rejection }) => rejection)
    .map(({ id, kind, rejection }) => (
      <Notice
        key={id}
        tone="error"
        message={failure ?? `A ${RECORD_NAMES[kind][0]} couldn’t sync. ${rejection}`}
        action={{ label: 'Discard', onPress: () => run(id) }}
      />
    ));
}
