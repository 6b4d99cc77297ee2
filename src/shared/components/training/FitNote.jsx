import { Text } from 'react-native';
import { colors, text } from '../../theme';

/** How something fits her, from `judgeFit`. `brief` gives only the weightiest reason. */
export function FitNote({ fit: { fits, reasons }, brief }) {
  return (
    <Text style={[text.captionStrong, { color: fits ? colors.success : colors.warm }]}>
      {brief ? reasons[0] : reasons.join('\n')}
    </Text>
  );
}
