import { tagsOf, withTags } from '@fourte/rules/nutrition';
import { useMemo, useState } from 'react';
import { toggled } from '@/shared/utils/toggled';
import { createRecipeSearch } from '../utils/recipeSearch';
import { useRecipes } from './useNutritionContent';

/** Her search text and tags, and the recipes that match them. */
export function useRecipeFinder() {
  const { query, items: recipes } = useRecipes();
  const [searchText, setSearchText] = useState('');
  const [chosenTags, setChosenTags] = useState([]);
  const search = useMemo(() => createRecipeSearch(recipes), [recipes]);

  return {
    query,
    searchText,
    setSearchText,
    tags: useMemo(() => tagsOf(recipes), [recipes]),
    chosenTags,
    toggleTag: (tag) => setChosenTags(toggled(chosenTags, tag)),
    matches: useMemo(
      () => withTags(search(searchText), chosenTags),
      [search, searchText, chosenTags],
    ),
    clear() {
      setSearchText('');
      setChosenTags([]);
    },
  };
}
