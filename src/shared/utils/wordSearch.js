import { sumOf } from '@fourte/rules/basics/numbers';
import { foldText } from '@fourte/rules/basics/text';
import Fuse from 'fuse.js/basic';

// Two wrong letters in five, which is what one swapped pair costs in "sqaut".
const MAX_SCORE = 0.41;
// Less than a typo costs, so that a word typed correctly doesn't also find its look-alikes.
const SCORE_SPREAD = 0.08;
// A match counts for less the further into a word it starts, so that "arm" isn't taken for "warm".
const FUSE_OPTIONS = { threshold: MAX_SCORE, distance: 12, includeScore: true };

const FILLER = new Set(['and', 'with', 'the', 'of']);

const wordsOf = (text) =>
  foldText(text)
    .split(/[\s,.;:!?()&+/"'’-]+/)
    .filter(Boolean);

// "berries" should find "berry" too.
const stemOf = (word) => word.replace(/^(.{3,}?)(ies|es|s)$/, '$1');

function indexPhrases(items, detailsOf) {
  const phrases = new Set();
  for (const item of items) {
    for (const phrase of [item.title, ...detailsOf(item)]) phrases.add(phrase);
  }
  const phrasesByWord = new Map();
  for (const phrase of phrases) {
    // "Push-up" is also typed "pushup".
    for (const word of wordsOf(
      phrase.includes('-') ? `${phrase} ${phrase.replaceAll('-', '')}` : phrase,
    )) {
      if (!phrasesByWord.has(word)) phrasesByWord.set(word, []);
      phrasesByWord.get(word).push(phrase);
    }
  }
  return { phrasesByWord, fuse: new Fuse([...phrasesByWord.keys()], FUSE_OPTIONS) };
}

/**
 * Returns `search(text)`: a Map of the items whose `title` or details have every typed word, each to the number
 * of those words in its title. Fuse looks through the distinct words, which grow far slower than the items.
 *
 * @param {(item: object) => string[]} detailsOf
 */
export function createWordSearch(items, detailsOf) {
  let index;

  function phrasesLike(word) {
    index ??= indexPhrases(items, detailsOf);
    const hits = index.fuse.search(stemOf(word));
    return new Set(
      hits
        .filter(({ score }) => score < hits[0].score + SCORE_SPREAD)
        .flatMap(({ item }) => index.phrasesByWord.get(item)),
    );
  }

  return function search(text) {
    const wanted = [...new Set(wordsOf(text))].filter((word) => !FILLER.has(word)).map(phrasesLike);
    const has = (item, phrases) =>
      phrases.has(item.title) || detailsOf(item).some((detail) => phrases.has(detail));
    const found = items.filter((item) => wanted.every((phrases) => has(item, phrases)));
    return new Map(
      found.map((item) => [item, sumOf(wanted, (phrases) => Number(phrases.has(item.title)))]),
    );
  };
}
