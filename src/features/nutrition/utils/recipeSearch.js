import { foldText } from '@fourte/rules/text';
import Fuse from 'fuse.js/basic';

// About one wrong letter in three.
const MAX_SCORE = 0.34;
// Less than a typo costs, so that a word typed correctly doesn't also find its look-alikes.
const SCORE_SPREAD = 0.08;

const TITLE_POINTS = 2;
const DETAIL_POINTS = 1;

const FILLER = new Set(['and', 'with', 'the', 'of']);

const wordsOf = (text) =>
  foldText(text)
    .split(/[\s,.;:!?()&+/"'’-]+/)
    .filter(Boolean);

// "berries" should find "berry" too.
const stemOf = (word) => word.replace(/^(.{3,}?)(ies|es|s)$/, '$1');

/** Maps each word to the recipes that have it, and to the points that it earns each of them. */
function indexWords(recipes) {
  const index = new Map();
  function add(text, recipe, points) {
    for (const word of wordsOf(text)) {
      if (!index.has(word)) index.set(word, new Map());
      index.get(word).set(recipe, points);
    }
  }
  for (const recipe of recipes) {
    const details = [...recipe.tags, ...recipe.ingredients.map(({ name }) => name)];
    add(details.join(' '), recipe, DETAIL_POINTS);
    add(recipe.title, recipe, TITLE_POINTS);
  }
  return index;
}

/**
 * Returns `search(text)`: the recipes whose title, tags or ingredients have every typed word,
 * title matches first. Fuse looks through the distinct words, which grow far slower than the recipes.
 */
export function createRecipeSearch(recipes) {
  let index;
  let fuse;

  function pointsByRecipe(word) {
    index ??= indexWords(recipes);
    fuse ??= new Fuse([...index.keys()], { threshold: MAX_SCORE, includeScore: true });
    const hits = fuse.search(stemOf(word));
    const best = new Map();
    for (const { item } of hits.filter(({ score }) => score < hits[0].score + SCORE_SPREAD)) {
      for (const [recipe, points] of index.get(item)) {
        best.set(recipe, Math.max(points, best.get(recipe) ?? 0));
      }
    }
    return best;
  }

  return function search(text) {
    const matches = wordsOf(text)
      .filter((word) => !FILLER.has(word))
      .map(pointsByRecipe);
    const total = (recipe) => matches.reduce((sum, points) => sum + points.get(recipe), 0);
    return recipes
      .filter((recipe) => matches.every((points) => points.has(recipe)))
      .sort((a, b) => total(b) - total(a));
  };
}
