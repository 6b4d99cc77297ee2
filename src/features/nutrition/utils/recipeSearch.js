import { oncePer } from '@/lib/oncePer';
import { createWordSearch } from '@/shared/utils/wordSearch';

const detailsOf = oncePer(({ tags, ingredients }) => [
  ...tags,
  ...ingredients.map(({ name }) => name),
]);

/** Returns `search(text)`: the recipes whose title, tags or ingredients have every word, title matches first. */
export function createRecipeSearch(recipes) {
  const searchWords = createWordSearch(recipes, detailsOf);
  return (text) => [...searchWords(text)].sort(([, a], [, b]) => b - a).map(([recipe]) => recipe);
}
