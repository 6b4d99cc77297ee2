import pluralize from 'pluralize';
import { foldText } from '../basics/text.js';

const NUMBER_OR_WORD = /\d+|[a-z\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** "Child’s Pose, 20min" gives "childs", "pose", "20" and "min". */
export const wordsOf = (text) => foldText(text).replace(/['’]/g, '').match(NUMBER_OR_WORD) ?? [];

// pluralize would make "smoothy" of "smoothies".
pluralize.addSingularRule(/^(blond|brown|calor|cook|newb|smooth|vegg)ies$/, '$1ie');
pluralize.addSingularRule(/^(chill?i)es$/, '$1');
pluralize.addSingularRule(/^(brioche|quiche)s$/, '$1');

// pluralize tries dozens of patterns on a word, and a catalog repeats its words thousands of times.
const singulars = new Map();

export function singularOf(word) {
  if (!singulars.has(word)) singulars.set(word, pluralize.singular(word) || word);
  return singulars.get(word);
}

/** The form in which two names are the same thing: "Cherry Tomatoes" is "cherry tomato". */
export const phraseOf = (text) => wordsOf(text).map(singularOf).join(' ');

/** The phrases of a list that is written with commas. */
export const phrasesOf = (list) => list.split(',').map(phraseOf);
