import Fuse from 'fuse.js/basic';
import { singularOf } from './words.js';

const SHORTEST_CORRECTED = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;

// With these, a hit's score is its wrong letters divided by the length of what was searched for.
const FUSE_OPTIONS = {
  threshold: 0.35,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
};

// Fuse finds a pattern anywhere in a word. Marking both ends makes it compare whole words.
const withEnds = (word) => `<${word}>`;

const lettersOf = (word) => [...word].sort().join('');

function isLikelyTypo(typed, word, slips) {
  const allowed = typed.length >= SHORTEST_WITH_TWO_SLIPS ? 2 : 1;
  const isSwappedPair = slips <= 2 && lettersOf(typed) === lettersOf(word);
  return isSwappedPair || (slips <= allowed && Math.abs(typed.length - word.length) <= allowed);
}

/** Returns `correct(words)`: the same words, with each likely typo of a word in `vocabulary` put right. */
export function createSpelling(vocabulary) {
  const known = [...vocabulary];

  function lookAlikeOf(typed) {
    const candidates = known.filter((word) => word[0] === typed[0]);
    const pattern = withEnds(typed);
    const hit = new Fuse(candidates.map(withEnds), FUSE_OPTIONS)
      .search(pattern)
      .find(({ refIndex, score }) =>
        isLikelyTypo(typed, candidates[refIndex], Math.round(score * pattern.length)),
      );
    return hit ? candidates[hit.refIndex] : typed;
  }

  return (words) =>
    words.map((typed, index) => {
      const isRight =
        typed.length < SHORTEST_CORRECTED ||
        /\d/.test(typed) ||
        vocabulary.has(singularOf(typed)) ||
        (index === words.length - 1 && known.some((word) => word.startsWith(typed)));
      return isRight ? typed : lookAlikeOf(typed);
    });
}
