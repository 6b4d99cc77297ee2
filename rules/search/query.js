import { singularOf } from './words.js';

const LONGEST_PHRASE = 5;

const RULES_OUT_NEXT = 'no non not without avoid except dont cant cannot'.split(' ');
const REACTIONS = ['allergy', 'allergic', 'intolerant', 'intolerance'];
const RULES_OUT_LAST = ['free', ...REACTIONS];
const JOINERS = ['and', 'or', 'nor'];
// Beside one of these, an ordinary word is part of a restriction: "low salt", "liver friendly".
const LIMITS_NEXT = [...RULES_OUT_NEXT, ...'low lower less little reduced light zero'.split(' ')];
const LIMITS_LAST = [...RULES_OUT_LAST, 'friendly', 'safe', 'only'];

const NUMBERS = { five: 5, seven: 7, ten: 10, fifteen: 15, twenty: 20, thirty: 30, forty: 40 };
const HOURS = { 'half an hour': 30, 'half hour': 30, '1 hour': 60, 'one hour': 60, 'an hour': 60 };
const SPELLED_OUT = { ...HOURS, 'twenty five': 25, 'forty five': 45, ...NUMBERS };

const NUMBER = `${Object.keys(SPELLED_OUT).join('|')}|\\d+`;
const AT_MOST = 'under|below|less than|no more than|up to|within|max';
const AT_LEAST = 'over|more than|longer than|at least';
const AMOUNT = new RegExp(
  `^(?:(${AT_MOST}) |(${AT_LEAST}) )?(${NUMBER})(?: (?:to |or )?(${NUMBER}))?(?= |$)`,
);

/** The words that shape a search without naming anything. */
export const GRAMMAR = [
  ...RULES_OUT_NEXT,
  ...RULES_OUT_LAST,
  'from',
  ...JOINERS,
  ...`${AT_MOST}|${AT_LEAST}|${Object.keys(SPELLED_OUT).join('|')}`.split(/[| ]/),
];

/** Reads "20 min", "under 400 calories" or "15-20 minutes or less". A bare number takes the first measure. */
function readAmount(words, measures) {
  const match = AMOUNT.exec(words.join(' '));
  if (!match || measures.length === 0) return null;
  const [said, atMost, atLeast, ...numbers] = match;
  const [first, second] = numbers.map((number) => SPELLED_OUT[number] ?? Number(number));
  let { length } = said.split(' ');

  const unit = singularOf(words[length] ?? '?');
  const named = measures.find(({ units }) => units.some((name) => name.startsWith(unit)));
  if (named) length += 1;
  const isOrLess = /^or (less|under)$/.test(words.slice(length, length + 2).join(' '));
  if (isOrLess) length += 2;

  const { valueOf, nearness } = named ?? measures[0];
  function applies(item) {
    const value = valueOf(item);
    if (!value) return false;
    if (atMost || isOrLess) return value <= (second || first);
    if (atLeast) return value >= first;
    return second ? value >= first && value <= second : nearness(value, first);
  }
  return { length, meanings: [{ applies }] };
}

/** How many of the first `words` make one term, and what they mean. The longest reading wins. */
function readTerm(words, { meanings, synonyms, filler, measures, isName, optional }) {
  const amount = readAmount(words, measures);
  for (let length = Math.min(words.length, LONGEST_PHRASE); length > 0; length -= 1) {
    const phrase = words.slice(0, length).map(singularOf).join(' ');
    if (meanings.has(phrase)) return { length, meanings: [meanings.get(phrase)] };
    if (amount?.length >= length) return amount;
    if (synonyms.has(phrase) || filler.includes(phrase)) return { length };
    if (length > 1 && (isName(phrase) || optional.has(phrase))) return { length };
    if (length === words.length) {
      const typed = words.join(' ');
      const begun = [...meanings].filter(([name]) => name.startsWith(typed));
      if (begun.length > 0) return { length, guesses: [...new Set(begun.map(([, one]) => one))] };
    }
  }
  return { length: 1 };
}

function splitIntoTerms(words, language) {
  const terms = [];
  for (let start = 0; start < words.length;) {
    const { length, meanings = [], guesses = [] } = readTerm(words.slice(start), language);
    const typed = words.slice(start, start + length);
    start += length;
    terms.push({
      phrase: typed.map(singularOf).join(' '),
      start: start - length,
      end: start,
      beginning: start === words.length ? typed.join(' ') : null,
      meanings,
      guesses,
    });
  }
  return terms;
}

const isOftenAvoided = (term) => term?.meanings.some(({ isAbsent }) => isAbsent);

/** The terms from `start` that are joined like "squats or lunges", reading forward or backward by `step`. */
function listFrom(terms, start, step) {
  if (!terms[start]) return [];
  const [term, neighbor] = [terms[start], terms[start + step]];
  if (JOINERS.includes(neighbor?.phrase)) return [term, ...listFrom(terms, start + 2 * step, step)];
  // "No nuts, dairy or eggs" is one list, and "no jumping, legs" isn't.
  const goesOn = step > 0 && [term, neighbor].every(isOftenAvoided);
  return [term, ...(goesOn ? listFrom(terms, start + step, step) : [])];
}

/** What "free" at `index` is about: "nut free", "free of nuts". Where it could be either side, it is both. */
function ruledOutByFree(terms, index, nextWord) {
  const before = listFrom(terms, index - 1, -1);
  if (nextWord !== 'of' && nextWord !== 'from') return before;
  const after = listFrom(terms, index + (terms[index + 1]?.phrase === nextWord ? 2 : 1), 1);
  return after.length > 0 ? [...before.filter(isOftenAvoided), ...after] : before;
}

/** What "allergy" and the like at `index` are about: "nut allergy", "allergic to nuts", "dinner, allergies: nuts". */
function ruledOutByReaction(terms, index, nextWord) {
  const [before, after] = [-1, 1].map((step) => listFrom(terms, index + step, step));
  const namesAllergenAfter = isOftenAvoided(after[0]) && !isOftenAvoided(before[0]);
  const pointsOn = nextWord === 'to' || before.length === 0 || namesAllergenAfter;
  return pointsOn && after.length > 0 ? after : before;
}

/** What the term at `index` rules out, as "no" and "free" do. */
function ruledOutBy(terms, index, words, { namesSomething, isInTitle }) {
  const [term, next] = [terms[index], terms[index + 1]];
  if (term.phrase === 'free') return ruledOutByFree(terms, index, words[term.end]);
  if (REACTIONS.includes(term.phrase)) return ruledOutByReaction(terms, index, words[term.end]);
  if (!RULES_OUT_NEXT.includes(term.phrase) || !next) return [];
  // "No-Bake Cookies" and "Legs Without Limits" rule nothing out.
  const isUnderstood =
    next.meanings.length + next.guesses.length > 0 ||
    (namesSomething(next) && !isInTitle(`${term.phrase} ${next.beginning ?? next.phrase}`));
  return isUnderstood ? listFrom(terms, index + 1, 1) : [];
}

/**
 * What she asked for, as lists of terms. One term of each list must hold: "yoga or barre" is one list.
 * A term has its `phrase`, its `start` and `end` among the words, the `meanings` that it names, and
 * `isRuledOut`. She may still be typing the last, so that also has its `beginning`, and `guesses` at its meaning.
 */
export function readQuery(words, language) {
  const terms = splitIntoTerms(words, language).filter(
    ({ phrase }) => !language.filler.includes(phrase),
  );
  const ruledOut = terms.map((_, index) => ruledOutBy(terms, index, words, language));

  function isGrammar({ phrase, meanings }, index) {
    if (ruledOut[index].length > 0) return true;
    if (RULES_OUT_NEXT.includes(phrase)) return index === terms.length - 1;
    return GRAMMAR.includes(phrase) && meanings.length === 0;
  }

  const lists = [];
  for (const [index, term] of terms.entries()) {
    if (isGrammar(term, index)) continue;
    const isRuledOut = ruledOut.flat().includes(term);
    const isAlternative = terms[index - 1]?.phrase === 'or' && !isRuledOut && lists.length > 0;
    if (!isAlternative) lists.push([]);
    lists.at(-1).push({ ...term, isRuledOut });
  }
  return lists;
}

/** How readily a search may go on without a list of terms: 0 for never, and more for the less it matters. */
export function slackOf(terms, words, { optional, filler }) {
  function slackOfTerm({ start, end, isRuledOut }) {
    const before = words
      .slice(0, start)
      .findLast((word) => LIMITS_NEXT.includes(word) || !filler.includes(word));
    if (isRuledOut || LIMITS_NEXT.includes(before) || LIMITS_LAST.includes(words[end])) return 0;
    return optional.get(words.slice(start, end).map(singularOf).join(' ')) ?? 0;
  }
  return Math.min(...terms.map(slackOfTerm));
}

/** Her words without these terms, nor the small words that led up to them. */
export function withoutTerms(words, terms, { filler }) {
  const isSmall = (word) => JOINERS.includes(word) || (filler.includes(word) && word.length <= 5);
  const kept = [];
  for (const [index, word] of words.entries()) {
    const isDropped = terms.some(({ start, end }) => start <= index && index < end);
    if (isDropped) while (isSmall(kept.at(-1))) kept.pop();
    else if (kept.length > 0 || !isSmall(word)) kept.push(word);
  }
  return kept;
}
