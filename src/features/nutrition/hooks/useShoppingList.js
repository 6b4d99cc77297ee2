import { addToList } from '@fourte/rules/nutrition/shoppingList';
import { useMemo } from 'react';
import { newId } from '@/lib/newId';
import { useRecords } from '@/shared/state/useRecords';

const byName = (a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id);

/** Her list, by name. A checked item keeps its place, so that nothing moves under her thumb. */
export function useShoppingList() {
  const { items, save, remove } = useRecords('shoppingItem');
  const checkedIds = items.filter(({ checked }) => checked).map(({ id }) => id);
  return {
    items: useMemo(() => [...items].sort(byName), [items]),
    checkedCount: checkedIds.length,
    add: (additions) => save(...addToList(items, additions, newId)),
    toggle: (item) => save({ ...item, checked: !item.checked }),
    remove,
    clearChecked: () => remove(...checkedIds),
  };
}
