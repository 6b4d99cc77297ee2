import Pencil from '@lucide/icons/icons/pencil';
import Square from '@lucide/icons/icons/square';
import SquareCheck from '@lucide/icons/icons/square-check';
import Trash from '@lucide/icons/icons/trash';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/display/Icon';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { arrange, colors, sizes, spacing, surfaces, text } from '@/shared/theme';

export function ShoppingRow({ row, onToggle, onEdit, onDelete }) {
  const { name, qty, checked } = row;
  const toggle = useAction(() => onToggle(row));
  const remove = useAction(() => onDelete(row));
  const mark = checked ? SquareCheck : Square;
  const spokenName = qty ? `${name}, ${qty}` : name;

  return (
    <View style={styles.row}>
      <Tappable
        role="checkbox"
        label={spokenName}
        checked={checked}
        onPress={toggle.run}
        style={styles.item}
      >
        <Icon icon={mark} size={24} color={checked ? colors.success : colors.textSecondary} />
        <View style={arrange.fill}>
          <Text style={[text.label, checked && styles.checked]}>{name}</Text>
          {qty !== '' && <Text style={text.caption}>{qty}</Text>}
          <FieldError message={toggle.failure ?? remove.failure} />
        </View>
      </Tappable>
      <Tappable label={`Edit ${spokenName}`} onPress={() => onEdit(row)} style={styles.button}>
        <Icon icon={Pencil} color={colors.textSecondary} />
      </Tappable>
      <Tappable label={`Delete ${spokenName}`} onPress={remove.run} style={styles.button}>
        <Icon icon={Trash} color={colors.textSecondary} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaces.card, flexDirection: 'row', paddingRight: spacing.xs },
  item: {
    ...arrange.row,
    ...arrange.fill,
    gap: sizes.rowGap,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  checked: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  button: { ...arrange.center, width: sizes.target },
});
