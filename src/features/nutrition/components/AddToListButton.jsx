import { itemsForMeals } from '@fourte/rules/nutrition/shoppingList';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useCallback, useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Notice } from '@/shared/components/status/Notice';
import { useAction } from '@/shared/hooks/useAction';
import { useShoppingList } from '../hooks/useShoppingList';

/** Gives way to a confirmation until she comes back, so that a second tap can't double the amounts. */
export function AddToListButton({ meals }) {
  const navigation = useNavigation();
  const list = useShoppingList();
  const [isAdded, setIsAdded] = useState(false);
  useFocusEffect(useCallback(() => setIsAdded(false), []));
  const add = useAction(async () => {
    await list.add(itemsForMeals(meals));
    setIsAdded(true);
  });

  if (isAdded) {
    return (
      <Notice
        tone="success"
        icon={Check}
        message="Added to your list"
        action={{ label: 'View list', onPress: () => navigation.navigate('ShoppingList') }}
      />
    );
  }
  return (
    <>
      <FieldError message={add.failure} />
      <Button label="Add to shopping list" icon={ShoppingBasket} onPress={add.run} />
    </>
  );
}
