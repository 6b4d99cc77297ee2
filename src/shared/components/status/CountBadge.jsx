import { StyleSheet, Text, View } from 'react-native';
import { arrange, colors, radius, sizes, spacing, text } from '../../theme';

/**
 * A small pill over the corner of an icon, which `style` places.
 *
 * @param {{mark: string, meaning: string}} props.badge - What it shows, and what that says.
 */
export function CountBadge({ badge: { mark, meaning }, style, ...rest }) {
  return (
    <View role="img" aria-label={meaning} style={[styles.badge, style]} {...rest}>
      <Text maxFontSizeMultiplier={1.3} numberOfLines={1} style={styles.mark}>
        {mark}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...arrange.center,
    position: 'absolute',
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  mark: { ...text.captionStrong, color: colors.onColor },
});
