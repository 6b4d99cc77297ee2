import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Tappable } from '@/shared/components/controls/Tappable';
import { FieldError } from '@/shared/components/forms/FieldError';
import { ListPage } from '@/shared/components/layout/ListPage';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { SyncProblems } from '@/shared/components/status/SyncProblems';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useAction } from '@/shared/hooks/useAction';
import { useColumnCount } from '@/shared/hooks/useFormFactor';
import { arrange, colors, sizes, spacing, surfaces, text } from '@/shared/theme';
import { ShoppingItemForm } from '../components/ShoppingItemForm';
import { useShoppingList } from '../hooks/useShoppingList';

function ShoppingRow({ item, onToggle, onRemove }) {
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

export function ShoppingListScreen() {
  const columns = useColumnCount(2);
  const { items, checkedCount, add, toggle, remove, clearChecked } = useShoppingList();
  const clear = useAction(clearChecked);

  return (
    <ListPage
      back
      eyebrow={`${items.length - checkedCount || 'Nothing'} to buy`}
      title="Shopping list"
      actions={checkedCount > 0 && <Chip label="Clear checked" onPress={clear.run} />}
      items={items}
      renderItem={(item) => (
        <ShoppingRow key={item.id} item={item} onToggle={toggle} onRemove={remove} />
      )}
      columns={columns}
      empty={<EmptyCard icon={ShoppingBasket} {...nutritionCopy.emptyList} />}
    >
      <OfflineNotice message={nutritionCopy.listOffline} />
      <SyncProblems />
      <FieldError message={clear.failure} />
      <ShoppingItemForm onAdd={add} />
    </ListPage>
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
