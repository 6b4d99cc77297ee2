import { Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { text } from '@/shared/theme';
import { LogSheet } from './LogSheet';
import { MoveListSheet } from './MoveListSheet';
import { NoteLoadSheet } from './NoteLoadSheet';

function LeaveSheet({ draft, onLog, onClose }) {
  const leave = useGoBack();
  const discard = useAction(() => draft.remove().then(leave));

  function keep() {
    draft.change({ isKept: true });
    leave();
  }

  return (
    <Sheet title="Leave this class?" onClose={onClose}>
      <Text style={text.secondary}>If you keep it for later, it waits for you on Today.</Text>
      <FieldError message={discard.failure} />
      <Button label="Log it" onPress={onLog} />
      <Button label="Keep for later" variant="secondary" onPress={keep} />
      <Button label="Discard" variant="danger" onPress={discard.run} />
    </Sheet>
  );
}

/** Whichever of the Player's sheets is open. */
export function PlayerSheet({ sheet, draft, following, onLog, onClose }) {
  switch (sheet?.name) {
    case 'moves':
      return <MoveListSheet {...following} onClose={onClose} />;
    case 'load':
      return <NoteLoadSheet draft={draft} step={sheet.step} onClose={onClose} />;
    case 'leave':
      return <LeaveSheet draft={draft} onLog={onLog} onClose={onClose} />;
    case 'log':
      return <LogSheet draft={draft} steps={following.steps} onClose={onClose} />;
    default:
      return null;
  }
}
