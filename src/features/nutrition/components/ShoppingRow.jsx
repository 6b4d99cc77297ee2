import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { arrange, colors, sizes, spacing, surfaces, text } from '@/shared/theme';

export function ShoppingRow({ row, onToggle, onEdit, onDelete }) {
  const { name, qty, checked } = row;
  const toggle = useAction(() => onToggle(row));
  const remove = useAction(() => onDelete(row));
  const Mark = checked ? SquareCheck : Square;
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
        <Mark size={24} color={checked ? colors.success : colors.textSecondary} />
        <View style={arrange.fill}>
          <Text style={[text.label, checked && styles.checked]}>{name}</Text>
          {qty !== '' && <Text style={text.caption}>{qty}</Text>}
          <FieldError message={toggle.failure ?? remove.failure} />
        </View>
      </Tappable>
      <Tappable label={`Edit ${spokenName}`} onPress={() => onEdit(row)} style={styles.button}>
        <Pencil size={sizes.icon} color={colors.textSecondary} />
      </Tappable>
      <Tappable label={`Delete ${spokenName}`} onPress={remove.run} style={styles.button}>
        <Trash size={sizes.icon} color={colors.textSecondary} />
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
