import { Text } from 'react-native';
import { colors, text } from '../../theme';

// Amber is only for what doesn't fit.
const VERDICT_COLORS = {
  fits: colors.success,
  adapted: colors.success,
  unknown: colors.textSecondary,
  misfit: colors.warm,
};

/** How something fits her, from `judgeFit`. `brief` gives only the weightiest reason. */
export function FitNote({ fit: { verdict, reasons }, brief }) {
  const [first, ...others] = reasons;
  return (
    <Text style={text.caption}>
      <Text style={[text.captionStrong, { color: VERDICT_COLORS[verdict] }]}>{first}</Text>
      {!brief && others.map((reason) => <Text key={reason}>{`\n${reason}`}</Text>)}
    </Text>
  );
}
