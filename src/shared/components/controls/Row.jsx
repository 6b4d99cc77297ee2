import ChevronRight from '@lucide/icons/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { arrange, colors, spacing, text } from '../../theme';
import { Icon } from '../display/Icon';
import { Card } from '../layout/Card';

/**
 * A card with a title and a line of detail. A tappable one ends in a chevron.
 *
 * @param {React.ReactNode} [props.leading] - Stands where `icon` would.
 * @param {React.ReactNode} [props.trailing] - Stands where the chevron would.
 */
export function Row({
  title,
  detail,
  icon,
  iconColor = colors.accent,
  leading,
  trailing,
  style,
  ...rest
}) {
  return (
    <Card style={[styles.row, style]} {...rest}>
      {icon ? <Icon icon={icon} size={24} color={iconColor} /> : leading}
      <View style={arrange.fill}>
        <Text style={text.subheading}>{title}</Text>
        {Boolean(detail) && <Text style={text.secondary}>{detail}</Text>}
      </View>
      {trailing ?? (rest.onPress && <Icon icon={ChevronRight} color={colors.textSecondary} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...arrange.row, gap: spacing.md },
});
