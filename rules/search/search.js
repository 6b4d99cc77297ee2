import { GRAMMAR, readQuery } from './query.js';
import { createSpelling } from './spelling.js';
import { phrasesOf, singularOf, wordsOf } from './words.js';

const FILLER = phrasesOf(
  `a, an, the, of, for, to, in, on, at, with, using, use, my, me, i, im, some, something, any, that,
  is, do, can, want, need, needed, good, best, friendly, only, just, please, about, around, idea,
  too, very, so, really, much, get, have`,
);

// A match by a move or an ingredient is worth so little that it always ranks behind the others.
const SCORES = {
  meaning: 1020,
  fullMeaning: 20,
  title: 1010,
  guess: 1005,
  titleBeginning: 1000,
  detail: 2,
  detailBeginning: 1,
  favored: 50,
  wordForWord: 100,
};

const TITLES_ONLY = {
  meanings: [],
  synonyms: [],
  measures: [],
  detailsOf: () => [],
  hasAllDetails: () => true,
  filler: '',
  realWords: [],
};

/** A name in each way that it may be typed: "Push-ups" gives " push up | push ups | pushup | pushups |". */
function searchableOf(name) {
  const forms = name.includes('-') ? [name, name.replaceAll('-', '')] : [name];
  const lines = forms.map(wordsOf).flatMap((words) => [words.map(singularOf), words]);
  return lines.map((words) => ` ${words.join(' ')} |`).join('');
}

const hasAny = (searchable, needles) => needles.some((needle) => searchable.includes(needle));

const lacks = (item, { applies, isAbsent }) => (isAbsent ? isAbsent(item) : !applies(item));

const bestOf = (scorers) => (entry) =>
  scorers.reduce((best, scoreOf) => Math.max(best, scoreOf(entry)), 0);

/** From each phrase in an entry's `said` to the entry. */
const byPhrase = (entries) =>
  new Map(entries.flatMap((entry) => phrasesOf(entry.said).map((phrase) => [phrase, entry])));

/**
 * Returns `search(text)`, which gives `scores`, a Map from each item that matches to how well it does,
 * and `searchedFor`, the corrected text where she made a typo.
 *
 * @param subject.meanings - Each is `{said, applies, isAbsent?}`: a comma list of ways to say one thing,
 *   how far it holds for an item (a boolean, or 0 to 1), and whether the item is known to be without it.
 * @param subject.synonyms - Each is `{said, finds}`: comma lists of her words, and of the names that they find.
 * @param subject.measures - Each is `{units, valueOf, nearness}`, for amounts such as "20 min".
 * @param subject.detailsOf - An item's moves or ingredients by name.
 * @param subject.hasAllDetails - Whether those are all that it has, so that one can be ruled out.
 * @param subject.filler - A comma list of words that say nothing here, such as "workout".
 * @param subject.realWords - Words that are never typos, even when no item has them.
 */
export function createSearch(items, subject = TITLES_ONLY) {
  const details = new Map();
  const entries = items.map((item) => {
    const names = subject.detailsOf(item);
    for (const name of names) if (!details.has(name)) details.set(name, searchableOf(name));
    return { item, title: searchableOf(item.title), names };
  });

  const detailsWith = (needles) =>
    new Set([...details.keys()].filter((name) => hasAny(details.get(name), needles)));

  const language = {
    meanings: byPhrase(subject.meanings),
    synonyms: byPhrase(subject.synonyms),
    measures: subject.measures,
    filler: [...FILLER, ...phrasesOf(subject.filler)],
    isName: (phrase) => subject.realWords.includes(phrase) || detailsWith([` ${phrase} `]).size > 0,
    namesSomething: ({ phrase, beginning }) =>
      language.synonyms.has(phrase) ||
      language.isName(phrase) ||
      detailsWith([` ${beginning ?? phrase}`]).size > 0,
    isInTitle: (beginning) => entries.some(({ title }) => title.includes(` ${beginning}`)),
  };

  const correct = createSpelling(
    new Set(
      [
        ...entries.map(({ title }) => title),
        ...details.values(),
        ...[...subject.meanings, ...subject.synonyms].map(({ said }) => searchableOf(said)),
        ...language.filler,
        ...subject.measures.flatMap(({ units }) => units),
        ...subject.realWords,
        ...GRAMMAR,
      ]
        .join(' ')
        .split(/[ |]+/),
    ),
  );

  /** Returns `scoreOf(entry)` for the term's own words, in a title or a detail. */
  function wordScorer({ phrase, beginning }) {
    const synonym = language.synonyms.get(phrase);
    const whole = [phrase, ...(synonym ? phrasesOf(synonym.finds) : [])].map((one) => ` ${one} `);
    const begun = beginning ? [` ${beginning}`] : [];
    const [wholeDetails, begunDetails] = [whole, begun].map(detailsWith);
    return ({ title, names }) => {
      if (hasAny(title, whole)) return SCORES.title;
      if (hasAny(title, begun)) return SCORES.titleBeginning;
      if (names.some((name) => wholeDetails.has(name))) return SCORES.detail;
      return names.some((name) => begunDetails.has(name)) ? SCORES.detailBeginning : 0;
    };
  }

  /** Returns `scoreOf(entry)` for one term. Zero means that the entry doesn't match. */
  function termScorer(term) {
    const scoreWords = wordScorer(term);
    const [meaning] = term.meanings;
    const guesses = term.guesses.filter(({ applies }) => applies);

    if (term.isRuledOut) {
      if (meaning) return ({ item }) => Number(lacks(item, meaning));
      return (entry) =>
        Number(
          subject.hasAllDetails(entry.item) &&
            scoreWords(entry) === 0 &&
            term.guesses.every((guess) => !guess.isAbsent || lacks(entry.item, guess)),
        );
    }
    return (entry) => {
      const share = Number(meaning?.applies?.(entry.item) ?? 0);
      if (share > 0) return SCORES.meaning + share * SCORES.fullMeaning;
      const score = scoreWords(entry);
      // "Arms" asks for arm classes, and not for every warm-up with arm circles.
      if (meaning?.applies) return score >= SCORES.titleBeginning ? score : 0;
      const isGuessed = score < SCORES.guess && guesses.some(({ applies }) => applies(entry.item));
      return isGuessed ? SCORES.guess : score;
    };
  }

  function scoresFor(words) {
    const scorers = readQuery(words, language).map((terms) => bestOf(terms.map(termScorer)));
    const typed = ` ${words.join(' ')}`;
    // "Upper body" alone is a kind of class, so it favors no title that merely has those words.
    const quotesTitle = (title) =>
      scorers.length > 1 ? title.includes(typed) : title.includes(`|${typed} |`);
    const scores = new Map();
    for (const entry of entries) {
      let total = quotesTitle(entry.title) ? SCORES.wordForWord : 0;
      const matches = scorers.every((scoreOf) => {
        const score = scoreOf(entry);
        total += score;
        return score > 0;
      });
      if (matches) scores.set(entry.item, total);
    }
    return scores;
  }

  return function search(text) {
    const typed = wordsOf(text);
    const corrected = correct(typed);
    const scores = scoresFor(corrected);
    const hadTypo = scores.size > 0 && corrected.some((word, index) => word !== typed[index]);
    return { scores, searchedFor: hadTypo ? corrected.join(' ') : null };
  };
}

/**
 * The `items` that a search found, best first. Those that match alike keep their order.
 *
 * @param [isFavored] - Such an item passes those that match a little better, but never a title that she quoted.
 */
export const byScore = (items, scores, isFavored = () => false) =>
  items
    .filter((item) => scores.has(item))
    .map((item) => ({ item, score: scores.get(item) + SCORES.favored * isFavored(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
