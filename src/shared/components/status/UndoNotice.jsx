import Check from '@lucide/icons/icons/check';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from './Notice';

/** Says what she just did, and offers to take it back. */
export function UndoNotice({ message, onUndo }) {
  const undo = useAction(onUndo);
  useAnnouncement(message);
  const action = { label: 'Undo', onPress: undo.run };
  if (undo.failure) return <Notice tone="error" message={undo.failure} action={action} />;
  return <Notice tone="success" icon={Check} message={message} action={action} />;
}
