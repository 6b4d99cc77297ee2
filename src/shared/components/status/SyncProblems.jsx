import { RECORD_NAMES } from '../../copy/records';
import { useAction } from '../../hooks/useAction';
import { useUnsentProfileEdits } from '../../state/useProfile';
import { useUnsynced } from '../../state/useRecords';
import { Notice } from './Notice';

function Rejections({ changes, discard, nameOf }) {
  const { run, failure } = useAction(discard);
  return changes
    .filter(({ rejection }) => rejection)
    .map((change) => (
      <Notice
        key={change.id}
        tone="error"
        message={failure ?? `A ${nameOf(change)} couldn’t sync. ${change.rejection}`}
        action={{ label: 'Discard', onPress: () => run(change.id) }}
      />
    ));
}

/** Tells her of each change that the server rejected, and lets her discard it. */
export function SyncProblems() {
  return (
    <>
      <Rejections {...useUnsynced()} nameOf={({ kind }) => RECORD_NAMES[kind][0]} />
      <Rejections {...useUnsentProfileEdits()} nameOf={() => 'change to your profile'} />
    </>
  );
}
