import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { ListPage } from '@/shared/components/layout/ListPage';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { SyncProblems } from '@/shared/components/status/SyncProblems';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useAction } from '@/shared/hooks/useAction';
import { useColumnCount } from '@/shared/hooks/useColumnCount';
import { ShoppingItemForm } from '../components/ShoppingItemForm';
import { ShoppingRow } from '../components/ShoppingRow';
import { useShoppingList } from '../hooks/useShoppingList';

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
