import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { arrange, colors, sizes, spacing, surfaces, text } from '@/shared/theme';

export function ShoppingRow({ item, onToggle, onRemove }) {
  const { id, name, qty, checked } = item;
  const toggle = useAction(() => onToggle(item));
  const remove = useAction(() => onRemove(id));
  const Mark = checked ? CircleCheck : Circle;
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
        <View style={styles.words}>
          <Text style={[styles.name, checked && styles.checked]}>{name}</Text>
          <Text style={styles.quantity}>{qty}</Text>
          <FieldError message={toggle.failure ?? remove.failure} />
        </View>
      </Tappable>
      <Tappable label={`Delete ${spokenName}`} onPress={remove.run} style={styles.remove}>
        <Trash size={sizes.icon} color={colors.textSecondary} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaces.card, flexDirection: 'row', flexGrow: 1 },
  item: {
    ...arrange.row,
    ...arrange.fill,
    gap: sizes.rowGap,
    padding: spacing.md,
    paddingRight: 0,
  },
  words: { ...arrange.spread, ...arrange.fill, rowGap: 0 },
  name: { ...text.label, ...arrange.shrink },
  checked: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  quantity: { ...text.secondary, ...arrange.shrink },
  remove: { ...arrange.center, width: sizes.button },
});
