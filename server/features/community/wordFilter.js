import { foldText } from '@fourte/rules/basics/text';
import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { invalid } from '../../services/refusal.js';

// The library's words that members need here, or that are rarely abuse.
const PASSED_WORDS = [
  // Bodies and health, including "ABO group", "finger prick" and "spastic colon".
  'abo anal anus boob cum dildo ejaculate incest masturbate orgasm penis prick rape semen sex spastic tit vagina',
  // Mild swearing, as in "that class kicked my ass".
  'arse ass bollocks piss scat shit turd',
  // Names and foods.
  'cock dick dyke hooker negro',
].flatMap((words) => words.split(' '));

// A listed word counts only alone or with one of these, so that Fagan, Fukuoka and "retardation" pass.
const BEGINNINGS = /^(mother|mutha|dumb)?$/;
const ENDINGS = /^(e?d|e?r|in|ing|t?y|g?ot|head|face|off|you|u)?(s|es|z)?$/;
// More letters than any of those has.
const AFFIX_REACH = 10;

// Attacks that are made of harmless words.
const INSULTS = [
  /\b(go |should |just )kill (your|ur)self\b|^kill (your|ur)self\b|\bkys\b|\bhope you die\b/,
  /\b(you|you['’]?re|you are|ur)( such| just)?( an?)?( (fat|ugly|stupid|disgusting|lazy|dumb),?)+ (cow|pig|whale|slob|idiot)\b/,
  /\b(ass|arse)holes?\b|\bdickheads?\b|\b(you|you['’]?re a|you are a) piece of shit\b/,
];

const matcher = new RegExpMatcher({
  ...new DataSet()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => PASSED_WORDS.includes(metadata.originalWord))
    .build(),
  ...englishRecommendedTransformers,
});

/** The whole word around a match, unless that is another word which merely contains it. */
function wordAt(text, { startIndex, endIndex }) {
  let end = endIndex + 1;
  while (text[end] === text[endIndex]) end += 1;
  const [before] = /\p{L}*$/u.exec(text.slice(Math.max(0, startIndex - AFFIX_REACH), startIndex));
  const [after] = /^\p{L}*/u.exec(text.slice(end, end + AFFIX_REACH));
  const isThatWord = BEGINNINGS.test(before.toLowerCase()) && ENDINGS.test(after.toLowerCase());
  return isThatWord ? before + text.slice(startIndex, end) + after : undefined;
}

/** The first abusive words in a text, or undefined. */
export function findAbuse(text) {
  const folded = foldText(text);
  return [
    ...matcher.getAllMatches(text).map((match) => wordAt(text, match)),
    ...INSULTS.map((insult) => insult.exec(folded)?.[0]),
  ].find(Boolean);
}

/** Refuses a `field` that holds plain abuse, and names the words so that she can change them. */
export function requireKindWords(field, text) {
  const abuse = findAbuse(text);
  if (abuse) throw invalid({ [field]: `We keep Fourte kind. Please say it without “${abuse}”.` });
}
