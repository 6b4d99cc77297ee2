import { clamp } from '@fourte/rules/basics/numbers';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';

/** @param {number} props.share - From 0 to 1. */
export function ProgressBar({ share, label, color = colors.accent }) {
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
});
