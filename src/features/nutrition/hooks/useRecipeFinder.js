import { tagsOf, withTags } from '@fourte/rules/nutrition/nutrition';
import { createRecipeSearch } from '@fourte/rules/search/recipeSearch';
import { byScore } from '@fourte/rules/search/search';
import { useMemo, useState } from 'react';
import { toggled } from '@/lib/lists';
import { useRecipes } from './useNutritionContent';

/** Her search text and tags, and the recipes that match them. */
export function useRecipeFinder() {
  const { query, items: recipes } = useRecipes();
  const [searchText, setSearchText] = useState('');
  const [chosenTags, setChosenTags] = useState([]);
  const search = useMemo(() => createRecipeSearch(recipes), [recipes]);
  const { scores, searchedFor } = useMemo(() => search(searchText), [search, searchText]);

  return {
    query,
    searchText,
    setSearchText,
    searchedFor,
    tags: useMemo(() => tagsOf(recipes), [recipes]),
    chosenTags,
    toggleTag: (tag) => setChosenTags(toggled(chosenTags, tag)),
    matches: useMemo(
      () => byScore(withTags(recipes, chosenTags), scores),
      [recipes, chosenTags, scores],
    ),
    clear() {
      setSearchText('');
      setChosenTags([]);
    },
  };
}
