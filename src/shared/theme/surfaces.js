import { StyleSheet } from 'react-native';
import { colors, radius, tint } from './tokens';

const bordered = { borderWidth: 1, borderColor: colors.border };

export const surfaces = StyleSheet.create({
  card: { ...bordered, backgroundColor: colors.surface, borderRadius: radius.lg },
  field: { ...bordered, backgroundColor: colors.raised, borderRadius: radius.md },
  pill: { ...bordered, backgroundColor: colors.surface, borderRadius: radius.pill },
  dashed: { ...bordered, borderStyle: 'dashed', borderRadius: radius.lg },
});

/** Marks a card as chosen, or as a training day's own. */
export const highlight = (color) => ({ borderColor: color, backgroundColor: tint(color) });

/** What a TextInput takes as props, and not as style. */
export const inputColors = {
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.accent,
  keyboardAppearance: 'dark',
};
