import { StyleSheet, View } from 'react-native';
import { useFooterLine } from '../../hooks/useFooterLine';
import { useFormFactor } from '../../hooks/useFormFactor';
import { usePageFrame } from '../../hooks/usePageFrame';
import { arrange, sizes, spacing } from '../../theme';
import { KeyboardScroll } from './KeyboardScroll';
import { PageTitle } from './PageTitle';

/**
 * A scrolling screen. Other props go to PageTitle. A virtualized list uses `usePageFrame` instead.
 *
 * @param {'form'|'reading'|'page'} [props.width] - The widest that its content grows.
 * @param {React.ReactNode} [props.footer] - The main button, kept in view: under her thumb on a
 *   phone, and right after the content where that leaves room.
 */
export function Page({ width, footer, children, ...title }) {
  const frame = usePageFrame(width);
  const { isPhone } = useFormFactor();
  const { measure, line } = useFooterLine();
  return (
    <View style={frame.screen}>
      <KeyboardScroll
        {...measure}
        style={footer && !isPhone ? styles.fitted : arrange.fill}
        contentContainerStyle={[frame.column, styles.content]}
      >
        {(title.title || title.back) && <PageTitle {...title} />}
        {children}
      </KeyboardScroll>
      {footer && (
        <View style={line}>
          <View style={[frame.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fitted: { flexGrow: 0 },
  content: { ...arrange.stack, flexGrow: 1, paddingVertical: spacing.lg },
  footer: {
    maxWidth: sizes.form,
    gap: spacing.sm,
    paddingTop: sizes.rowGap,
    paddingBottom: spacing.md,
  },
});
