import { StyleSheet } from 'react-native';
import { sizes, spacing } from './tokens';

const row = { flexDirection: 'row', alignItems: 'center' };

/** The few arrangements that most views need. */
export const arrange = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { ...row, gap: spacing.sm },
  spread: { ...row, justifyContent: 'space-between', flexWrap: 'wrap', gap: spacing.sm },
  wrap: { ...row, flexWrap: 'wrap', gap: spacing.sm },
  tight: { gap: spacing.xs },
  stack: { gap: sizes.rowGap },
});
