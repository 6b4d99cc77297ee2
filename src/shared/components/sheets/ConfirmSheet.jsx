import { Text } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { text } from '../../theme';
import { Button } from '../controls/Button';
import { FieldError } from '../forms/FieldError';
import { Sheet } from './Sheet';

/** Asks before `onConfirm`. It closes when that succeeds, and shows the reason when it fails. */
export function ConfirmSheet({ title, message, confirmLabel, destructive, onConfirm, onClose }) {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text style={text.secondary}>{message}</Text>
      <FieldError message={confirm.failure} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'main'}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
