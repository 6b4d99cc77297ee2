import { RECORD_NAMES } from '../copy/records';
import { useAction } from '../hooks/useAction';
import { useRecords } from '../state/useRecords';
import { Notice } from './Notice';

function Rejections({ kind }) {
  const { items, remove } = useRecords(kind);
  const discard = useAction(remove);
  return items
    .filter(({ rejection }) => rejection)
    .map(({ id, rejection }) => (
      <Notice
        key={id}
        tone="error"
        message={discard.failure ?? `A ${RECORD_NAMES[kind][0]} couldn’t sync. ${rejection}`}
        action={{ label: 'Discard', onPress: () => discard.run(id) }}
      />
    ));
}

/** Tells her of each record that the server rejected, and lets her discard it. */
export function SyncProblems() {
  return Object.keys(RECORD_NAMES).map((kind) => <Rejections key={kind} kind={kind} />);
}
