import { countOf } from '@fourte/rules/basics/text';
import { AISLES } from '@fourte/rules/nutrition/foods';
import { rowsOf } from '@fourte/rules/nutrition/shoppingList';
import { shoppingItemSchema } from '@fourte/rules/schemas/shoppingItem';
import ShoppingBasket from '@lucide/icons/icons/shopping-basket';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { FormField } from '@/shared/components/forms/FormField';
import { FormSheet } from '@/shared/components/forms/FormSheet';
import { ListPage } from '@/shared/components/layout/ListPage';
import { Section } from '@/shared/components/layout/Section';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { SyncProblems } from '@/shared/components/status/SyncProblems';
import { UndoNotice } from '@/shared/components/status/UndoNotice';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useAction } from '@/shared/hooks/useAction';
import { usePageFrame } from '@/shared/hooks/usePageFrame';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { arrange, spacing } from '@/shared/theme';
import { ShoppingItemForm } from '../components/ShoppingItemForm';
import { ShoppingRow } from '../components/ShoppingRow';
import { useShoppingList } from '../hooks/useShoppingList';

function EditRowSheet({ row, onSave, onClose }) {
  const form = useSchemaForm({
    schema: shoppingItemSchema,
    defaultValues: { name: row.name, qty: row.qty },
    async onSubmit(values) {
      await onSave(row, values);
      onClose();
    },
  });
  const field = { control: form.control, onSubmitEditing: form.submit };
  return (
    <FormSheet form={form} title="Edit item" onClose={onClose} submitLabel="Save">
      <FormField {...field} name="name" label="Item" />
      <FormField {...field} name="qty" label="Quantity" autoCapitalize="none" autoCorrect={false} />
    </FormSheet>
  );
}

/** Beneath the list, so that it shows wherever she has scrolled to and moves no row. */
function UndoBar({ change }) {
  const { column } = usePageFrame();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[column, styles.undo, { marginBottom: bottom }]}>
      <UndoNotice {...change} />
    </View>
  );
}

const withAisleNames = (rows) =>
  rows.flatMap((row, index) =>
    row.aisle === rows[index - 1]?.aisle ? [{ row }] : [{ heading: AISLES[row.aisle] }, { row }],
  );

export function ShoppingListScreen() {
  const list = useShoppingList();
  const rows = useMemo(() => rowsOf(list.items), [list.items]);
  const [toEdit, setToEdit] = useState(null);
  const checked = rows.filter((row) => row.checked);
  const clear = useAction((cleared) =>
    list.deleteRows(cleared, `Cleared ${countOf(cleared.length, 'item')}`),
  );

  const renderLine = ({ heading, row }) =>
    heading ? (
      <Section title={heading} />
    ) : (
      <ShoppingRow
        key={row.items[0].id}
        row={row}
        onToggle={list.toggleRow}
        onEdit={setToEdit}
        onDelete={() => list.deleteRows([row], `Deleted ${row.name}`)}
      />
    );

  return (
    <View style={arrange.fill}>
      <ListPage
        back
        eyebrow={`${rows.length - checked.length || 'Nothing'} to buy`}
        title="Shopping list"
        items={useMemo(() => withAisleNames(rows), [rows])}
        renderItem={renderLine}
        empty={<EmptyCard icon={ShoppingBasket} {...nutritionCopy.emptyList} />}
      >
        <OfflineNotice message={nutritionCopy.listOffline} />
        <SyncProblems />
        <FieldError message={clear.failure} />
        <ShoppingItemForm onAdd={(item) => list.add([item], `Added ${item.name}`)} />
        {rows.length > 0 && (
          <View style={arrange.wrap}>
            <Chip label="Clear list" onPress={() => clear.run(rows)} />
            {checked.length > 0 && (
              <Chip label="Clear checked" onPress={() => clear.run(checked)} />
            )}
          </View>
        )}
      </ListPage>
      {list.lastChange && <UndoBar change={list.lastChange} />}
      {toEdit && (
        <EditRowSheet row={toEdit} onSave={list.rewriteRow} onClose={() => setToEdit(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  undo: { paddingVertical: spacing.sm },
});
