import { StyleSheet, View } from 'react-native';
import { sizes, spacing, surfaces } from '../../theme';
import { Tappable } from '../controls/Tappable';

/** A bordered, padded surface. With `onPress` it takes all of Tappable's props. */
export function Card({ style, ...rest }) {
  const Surface = rest.onPress ? Tappable : View;
  return <Surface style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, padding: spacing.md, gap: sizes.rowGap },
});
