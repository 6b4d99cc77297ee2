import { rewrittenRow } from '@fourte/rules/nutrition/shoppingList';
import { useState } from 'react';
import { newId } from '@/lib/newId';
import { useRecords } from '@/shared/state/useRecords';

const idsOf = (items) => items.map(({ id }) => id);

/**
 * Her shopping items, and the verbs that work on their rows; see `rowsOf`.
 * `lastChange` is the `{message, onUndo}` of what she last added or deleted on this screen.
 */
export function useShoppingList() {
  const { items, save, remove } = useRecords('shoppingItem');
  const [lastChange, setLastChange] = useState(null);

  function offerUndo(message, undo) {
    async function onUndo() {
      await undo();
      setLastChange(null);
    }
    setLastChange({ message, onUndo });
  }

  return {
    items,
    lastChange,
    setLastChange,

    async add(additions, message) {
      const added = additions.map((addition) => ({ ...addition, id: newId() }));
      await save(...added);
      offerUndo(message, () => remove(...idsOf(added)));
    },

    async deleteRows(rows, message) {
      const deleted = rows.flatMap((row) => row.items);
      await remove(...idsOf(deleted));
      offerUndo(message, () => save(...deleted));
    },

    toggleRow: (row) => save(...row.items.map((item) => ({ ...item, checked: !row.checked }))),

    async rewriteRow(row, values) {
      const { kept, droppedIds } = rewrittenRow(row, values);
      await Promise.all([save(kept), remove(...droppedIds)]);
      // The item that an Undo would take away may now hold the whole row.
      setLastChange(null);
    },
  };
}
