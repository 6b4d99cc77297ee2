import { Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { castingCopy } from '@/shared/copy/casting';
import { text } from '@/shared/theme';

export function CastFailedSheet({ onClose }) {
  return (
    <Sheet title={castingCopy.failed.title} onClose={onClose}>
      <Text style={text.secondary}>{castingCopy.failed.message}</Text>
      <Button label="Back to class" onPress={onClose} />
    </Sheet>
  );
}
