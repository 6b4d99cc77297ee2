import { GRAMMAR, readQuery, slackOf, withoutTerms } from './query.js';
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
  optional: [],
  casual: [],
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
 * and `searchedFor`, the text that it went by where she made a typo or some words had to be left out.
 *
 * @param subject.meanings - Each is `{said, applies, isAbsent?}`: a comma list of ways to say one thing,
 *   how far it holds for an item (a boolean, or 0 to 1), and whether the item is known to be without it.
 * @param subject.synonyms - Each is `{said, finds}`: comma lists of her words, and of the names that they find.
 * @param subject.measures - Each is `{units, valueOf, nearness}`, for amounts such as "20 min".
 * @param subject.detailsOf - An item's moves or ingredients by name.
 * @param subject.hasAllDetails - Whether those are all that it has, so that one can be ruled out.
 * @param subject.filler - A comma list of words that say nothing here, such as "workout".
 * @param subject.realWords - Words that are never typos, even when no item has them.
 * @param subject.optional - Lists of phrases that may be left out when nothing matches every word, the
 *   weightiest first. None may be a restriction, an allergy, a diet or a matter of health.
 * @param subject.casual - The same, for phrases that are left out first, and are no search by themselves.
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

  const bySlack = [...subject.optional, subject.casual];
  const language = {
    optional: new Map(
      bySlack.flatMap((phrases, index) => phrases.map((one) => [one, index + 1])).reverse(),
    ),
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

  const listScorer = (terms) => bestOf(terms.map(termScorer));

  function scoresFor(lists, words) {
    const scorers = lists.map(listScorer);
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

  /** The lists that can hold together: all that must, and then each other one that leaves a match. */
  function loosened(lists, typed) {
    const ranked = lists
      .map((terms) => ({ terms, slack: slackOf(terms, typed, language) }))
      .sort((a, b) => a.slack - b.slack);
    // A guess at a typo, or a word that only a title or a move has, pushes out no weighty one.
    const isUnderstood = ({ phrase, start, meanings, isRuledOut }) =>
      (isRuledOut || meanings.length > 0) && phrase.startsWith(singularOf(typed[start]));
    const musts = ranked.filter(({ slack }) => slack === 0).flatMap(({ terms }) => terms);
    const leastSlack = musts.every(isUnderstood) ? 1 : bySlack.length;
    const kept = [];
    let left = entries;
    for (const list of ranked) {
      const matching = left.filter(listScorer(list.terms));
      if (matching.length > 0) {
        left = matching;
        kept.push(list);
      } else if (list.slack < leastSlack) return [];
    }
    return kept[0]?.slack < bySlack.length ? kept.map(({ terms }) => terms) : [];
  }

  return function search(text) {
    const typed = wordsOf(text);
    let words = correct(typed).map((word, index) =>
      language.optional.has(singularOf(typed[index])) ? typed[index] : word,
    );
    const lists = readQuery(words, language);
    let scores = scoresFor(lists, words);

    // Only a word as she typed it may go, or "lyme" would be taken for "lime" and left out.
    const kept = scores.size === 0 ? loosened(lists, typed) : [];
    if (kept.length > 0) {
      words = withoutTerms(words, lists.filter((terms) => !kept.includes(terms)).flat(), language);
      scores = scoresFor(kept, words);
    }
    const isReworded = scores.size > 0 && words.join(' ') !== typed.join(' ');
    return { scores, searchedFor: isReworded ? words.join(' ') : null };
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
