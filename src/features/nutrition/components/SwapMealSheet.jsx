import { choicesFor } from '@fourte/rules/nutrition/mealPlan';
import { withFirst } from '@fourte/rules/nutrition/nutrition';
import { createRecipeSearch } from '@fourte/rules/search/recipeSearch';
import { byScore } from '@fourte/rules/search/search';
import { useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { FieldError } from '@/shared/components/forms/FieldError';
import { SearchField } from '@/shared/components/forms/SearchField';
import { FirstFew } from '@/shared/components/layout/FirstFew';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { arrange, text } from '@/shared/theme';
import { formatDay, joinFacts } from '@/shared/utils/format';
import { recipeEmblem } from '../utils/emblems';
import { Emblem } from './Emblem';

const SHOWN_AT_FIRST = 10;

/** Offers the recipes for the same meal that suit her. A search looks through those for any meal. */
export function SwapMealSheet({ planned, recipes, onSwap, onClose }) {
  const profile = useTrainingProfile();
  const [searchText, setSearchText] = useState('');
  const search = useMemo(() => createRecipeSearch(recipes), [recipes]);
  const swap = useAction(async (recipe) => {
    await onSwap(planned, recipe);
    onClose();
  });

  const { scores, searchedFor } = search(searchText);
  const isSuggested = ({ id }) => id === planned.suggested?.id;
  const suitable = choicesFor(searchText ? null : planned.meal, recipes, profile);
  const choices = byScore(withFirst(suitable, isSuggested), scores);

  const rowOf = (recipe) => (
    <OptionRow
      key={recipe.id}
      leading={<Emblem photoUrl={recipe.photoUrl} emblem={recipeEmblem(recipe)} size={52} />}
      title={recipe.title}
      detail={joinFacts(
        isSuggested(recipe) && 'Suggested',
        `${recipe.kcal} kcal`,
        !isSuggested(recipe) && recipe.minutes && `${recipe.minutes} min`,
      )}
      selected={recipe.id === planned.recipe?.id}
      onPress={() => swap.run(recipe)}
    />
  );

  return (
    <Sheet
      eyebrow={formatDay(planned.date, 'weekday')}
      title={`Swap ${planned.meal ?? 'meal'}`}
      onClose={onClose}
    >
      <SearchField label="Search recipes" value={searchText} onChange={setSearchText} />
      <FieldError message={swap.failure} />
      {searchedFor && <Text style={text.secondary}>Showing recipes for “{searchedFor}”</Text>}
      {choices.length === 0 ? (
        <Text style={styles.none}>Nothing here suits you. Try searching for something else.</Text>
      ) : (
        <FirstFew items={choices} count={SHOWN_AT_FIRST}>
          {(shown) => (
            <View role="radiogroup" aria-label="Recipes" style={arrange.stack}>
              {shown.map(rowOf)}
            </View>
          )}
        </FirstFew>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  none: { ...text.secondary, textAlign: 'center' },
});
