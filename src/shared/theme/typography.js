import { Platform, StyleSheet } from 'react-native';
import { colors } from './tokens';

const fontFamily = Platform.select({ web: 'Inter, system-ui, sans-serif' });

const preset = (fontSize, lineHeight, fontWeight, more) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight,
  color: colors.text,
  ...more,
});

const quiet = { color: colors.textSecondary };
const tabular = { fontVariant: ['tabular-nums'] };

export const text = StyleSheet.create({
  display: preset(44, 48, '800', { letterSpacing: -1.2 }),
  title: preset(32, 38, '800', { letterSpacing: -0.8 }),
  heading: preset(21, 27, '700', { letterSpacing: -0.3 }),
  subheading: preset(17, 22, '700', { letterSpacing: -0.2 }),
  lead: preset(22, 30, '400'),
  body: preset(16, 23, '400'),
  // What a member wrote. Each line takes its own direction, as it does on a phone.
  written: preset(16, 23, '400', Platform.select({ web: { unicodeBidi: 'plaintext' } })),
  // No line height: on iOS it pushes a field's text off center.
  input: preset(16, undefined, '400'),
  label: preset(15, 20, '600'),
  secondary: preset(15, 21, '400', quiet),
  caption: preset(13, 18, '400', quiet),
  captionStrong: preset(13, 18, '700'),
  eyebrow: preset(12, 16, '700', { ...quiet, letterSpacing: 1.2, textTransform: 'uppercase' }),
  tab: preset(11, 14, '600', quiet),
  figure: preset(26, 32, '800', { ...tabular, letterSpacing: -0.5 }),
  figureLarge: preset(44, 50, '800', { ...tabular, letterSpacing: -1 }),
  figureSmall: preset(14, 18, '500', { ...tabular, ...quiet }),
});

/** A preset at another size, for type that grows with the screen. */
export const scaled = (style, factor) => ({
  ...style,
  fontSize: Math.round(style.fontSize * factor),
  lineHeight: Math.round(style.lineHeight * factor),
  letterSpacing: (style.letterSpacing ?? 0) * factor,
});
