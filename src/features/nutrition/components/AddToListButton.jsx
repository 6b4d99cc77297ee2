import { countOf } from '@fourte/rules/basics/text';
import { notYetListed } from '@fourte/rules/nutrition/shoppingList';
import ShoppingBasket from '@lucide/icons/icons/shopping-basket';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { UndoNotice } from '@/shared/components/status/UndoNotice';
import { useAction } from '@/shared/hooks/useAction';
import { text } from '@/shared/theme';
import { useShoppingList } from '../hooks/useShoppingList';

const countRecipes = (items) => new Set(items.map(({ recipeId }) => recipeId)).size;

function AlreadyListedSheet({ what, additions, unlisted, add, onClose }) {
  const others = countRecipes(unlisted);
  const listed =
    others > 0
      ? `${countRecipes(additions) - others} of these recipes`
      : `the ingredients for ${what}`;
  return (
    <Sheet title="Already on your list" onClose={onClose}>
      <Text style={text.secondary}>
        You’ve already added {listed}. If you add them again, the amounts go up.
      </Text>
      <FieldError message={add.failure} />
      {others > 0 && (
        <Button
          label={`Add only the ${countOf(others, 'new recipe')}`}
          onPress={() => add.run(unlisted)}
        />
      )}
      <Button
        label={others > 0 ? 'Add them all' : 'Add again'}
        variant="secondary"
        onPress={() => add.run(additions)}
      />
      <Button label="Cancel" variant="quiet" onPress={onClose} />
    </Sheet>
  );
}

/**
 * Puts `additions` on her list, and asks first if they are there already.
 *
 * @param {string} props.what - What they are for, such as "this week".
 */
export function AddToListButton({ additions, what }) {
  const navigation = useNavigation();
  const { items, add: addItems, lastChange, setLastChange } = useShoppingList();
  const [isAsking, setIsAsking] = useState(false);
  useFocusEffect(useCallback(() => setLastChange(null), [setLastChange]));
  const add = useAction(async (chosen) => {
    await addItems(chosen, 'Added to your list');
    setIsAsking(false);
  });

  if (lastChange) {
    return (
      <>
        <UndoNotice {...lastChange} />
        <Button
          label="View list"
          variant="secondary"
          icon={ShoppingBasket}
          onPress={() => navigation.navigate('ShoppingList')}
        />
      </>
    );
  }
  const unlisted = notYetListed(additions, items);
  return (
    <>
      <FieldError message={!isAsking && add.failure} />
      <Button
        label="Add to shopping list"
        icon={ShoppingBasket}
        onPress={() =>
          unlisted.length < additions.length ? setIsAsking(true) : add.run(additions)
        }
      />
      {isAsking && (
        <AlreadyListedSheet
          what={what}
          additions={additions}
          unlisted={unlisted}
          add={add}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
