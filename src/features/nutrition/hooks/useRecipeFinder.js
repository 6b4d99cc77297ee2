import { tagsOf, withTags } from '@fourte/rules/nutrition/nutrition';
import { useEffect, useMemo, useState } from 'react';
import { toggled } from '@/lib/lists';
import { createRecipeSearch } from '../utils/recipeSearch';
import { useRecipes } from './useNutritionContent';

const WARM_UP_DELAY_MS = 300;

/** Her search text and tags, and the recipes that match them. */
export function useRecipeFinder() {
  const { query, items: recipes } = useRecipes();
  const [searchText, setSearchText] = useState('');
  const [chosenTags, setChosenTags] = useState([]);
  const search = useMemo(() => createRecipeSearch(recipes), [recipes]);

  // The first search builds the index. Running one while she looks at the list keeps that off her first key.
  useEffect(() => {
    const timer = setTimeout(() => search('a'), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search]);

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
