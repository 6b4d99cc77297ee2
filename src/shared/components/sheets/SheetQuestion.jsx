import { Text } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { text } from '../../theme';
import { Button } from '../controls/Button';
import { FieldError } from '../forms/FieldError';

/** Asks before a loss, at the foot of a sheet. A second sheet would do, but iOS can't close two at once. */
export function SheetQuestion({ question, cancelLabel, confirmLabel, onCancel, onConfirm }) {
  const confirm = useAction(onConfirm);
  return (
    <>
      <Text role="alert" style={text.label}>
        {question}
      </Text>
      <FieldError message={confirm.failure} />
      <Button label={cancelLabel} onPress={onCancel} />
      <Button label={confirmLabel} variant="danger" onPress={confirm.run} />
    </>
  );
}
