import Info from '@lucide/icons/icons/info';
import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { arrange, colors, radius, sizes, spacing, text, tint } from '../../theme';
import { Chip } from '../controls/Chip';
import { Icon } from '../display/Icon';

const TONE_COLORS = {
  info: colors.lilac,
  warning: colors.warm,
  error: colors.danger,
  success: colors.success,
};

/**
 * A tinted line of news.
 *
 * @param {'info'|'warning'|'error'|'success'} [props.tone]
 * @param {{label: string, onPress: () => void}} [props.action]
 */
export function Notice({ message, tone = 'info', icon = Info, action }) {
  useAnnouncement(tone === 'error' && message);
  const color = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint(color) }]}
    >
      <Icon icon={icon} color={color} />
      <View style={styles.body}>
        <Text style={styles.message}>{message}</Text>
        {action && <Chip {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...arrange.row,
    gap: sizes.rowGap,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowGap,
    borderRadius: radius.md,
  },
  body: { ...arrange.wrap, ...arrange.fill },
  message: {
    ...text.secondary,
    color: colors.text,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    minWidth: 0,
  },
});
