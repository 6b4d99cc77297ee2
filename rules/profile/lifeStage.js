import { daysBetween } from '../basics/days.js';

const PREGNANCY_DAYS = 280;
const LAST_PREGNANCY_WEEK = 42;

export const POSTNATAL_CHECK_WEEKS = 6;
export const RECOVERY_WEEKS = 12;
const REBUILDING_WEEKS_AFTER_CESAREAN = 16;

/** How many weeks after the birth her loads and classes are back to usual. */
export const rebuildingWeeksOf = ({ hadCesarean }) =>
  hadCesarean ? REBUILDING_WEEKS_AFTER_CESAREAN : RECOVERY_WEEKS;

// A due date that has long passed says nothing: the app never assumes a birth.
function weeksPregnant({ dueDate, today }) {
  if (!dueDate) return null;
  const weeks = Math.floor((PREGNANCY_DAYS - daysBetween(today, dueDate)) / 7);
  return weeks >= 1 && weeks <= LAST_PREGNANCY_WEEK ? weeks : null;
}

function phaseAfterBirth(weeks, profile) {
  const isChecked = profile.hadPostnatalCheck && weeks >= POSTNATAL_CHECK_WEEKS;
  if (weeks >= rebuildingWeeksOf(profile)) return 'later';
  return isChecked || weeks >= RECOVERY_WEEKS ? 'rebuilding' : 'recovery';
}

function stageAfterBirth(profile) {
  const weeks = Math.max(0, Math.floor(daysBetween(profile.birthDate, profile.today) / 7));
  return { kind: 'after_birth', phase: phaseAfterBirth(weeks, profile), weeks, tag: 'postnatal' };
}

export const isPregnant = ({ goEasyOn }) => goEasyOn.includes('pregnancy');

/**
 * Her life stage on `profile.today`.
 *
 * - `kind` is 'pregnant', 'after_birth', 'menopause' or null.
 * - `phase`, after a birth, is 'recovery' (gentle classes, no dumbbells), 'rebuilding' (beginner, low impact) or 'later'.
 * - `weeks` are whole weeks of pregnancy or since the birth, where she gave a date.
 * - `tag` marks the classes and programs that are made for the stage.
 */
export function lifeStageOf(profile) {
  const none = { kind: null, phase: null, weeks: null, tag: null };
  if (isPregnant(profile)) {
    return { ...none, kind: 'pregnant', weeks: weeksPregnant(profile), tag: 'pregnancy' };
  }
  const birth = profile.birthDate ? stageAfterBirth(profile) : none;
  // Both can be stored, and the first weeks after a birth need the most care.
  const isSoonAfterBirth = birth.kind && birth.phase !== 'later';
  return profile.inMenopause && !isSoonAfterBirth
    ? { ...none, kind: 'menopause', tag: 'menopause' }
    : birth;
}

/** What she goes easy on. After a birth that includes `postpartum`, until she brings jumping and abdominal work back. */
export function goEasyChoicesOf(profile) {
  const { kind, phase } = lifeStageOf(profile);
  const isEasingBack = kind === 'after_birth' && !(phase === 'later' && profile.resumedImpact);
  return isEasingBack ? [...new Set([...profile.goEasyOn, 'postpartum'])] : profile.goEasyOn;
}

/** `postpartum` may stand for a recent birth or for her pelvic floor alone, until she has said which. */
export const awaitsBirthAnswer = (profile) =>
  profile.goEasyOn.includes('postpartum') &&
  !profile.answeredLifeStage &&
  lifeStageOf(profile).kind === null;

/** What she can answer next: 'recentBirth', 'postnatalCheck', 'symptomCheck' or null. */
export function openLifeStageQuestion(profile) {
  if (awaitsBirthAnswer(profile)) return 'recentBirth';
  const { phase, weeks } = lifeStageOf(profile);
  if (phase === 'recovery' && weeks >= POSTNATAL_CHECK_WEEKS) return 'postnatalCheck';
  return phase === 'later' && !profile.resumedImpact ? 'symptomCheck' : null;
}

/** The goal that orders her classes and recipes. Fat loss waits while she is pregnant. */
export const goalOf = (profile) =>
  profile.goal === 'lose_fat' && isPregnant(profile) ? 'strength' : profile.goal;
