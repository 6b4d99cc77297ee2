import { isForOtherStage, judgeFit, STAGE_NOTES } from '../classes/fit.js';
import { classesOfDay } from '../classes/recommend.js';
import { goalOf, lifeStageOf } from '../profile/lifeStage.js';
import { enrollmentIn, isUnderWay } from './enrollments.js';
import { workoutsOf } from './progress.js';

const OBSTACLES_NAMED = 2;

/** The method's blocks among the programs, from the first on. */
export const blocksOf = (programs) =>
  programs.filter(({ blockNumber }) => blockNumber).sort((a, b) => a.blockNumber - b.blockNumber);

const isOut = ({ released }) => released !== false;

const hasFinished = ({ id }, enrollments) =>
  enrollments.some(({ programId, state }) => programId === id && state === 'completed');

/** The block to offer after this one: the next that she hasn't finished, whether or not it is out yet. */
export const blockAfter = ({ blockNumber }, blocks, enrollments) =>
  blocks.find((block) => block.blockNumber > blockNumber && !hasFinished(block, enrollments));

/** Her place in the method: the block that she is in, or else the next that is out and unfinished. */
function blockFor(programs, enrollments) {
  const blocks = blocksOf(programs).filter(isOut);
  const last = enrollments.find(
    ({ program, state }) => blocks.includes(program) && state !== 'abandoned',
  );
  if (isUnderWay(last)) return last.program;
  return (
    (last && blockAfter(last.program, blocks, enrollments)) ??
    blocks.find((block) => !hasFinished(block, enrollments)) ??
    blocks.at(-1)
  );
}

function describeAvoided(fitsByDay) {
  const count = fitsByDay.filter((fits) => fits.some(({ avoided }) => avoided.length > 0)).length;
  if (count === 0) return null;
  if (count === fitsByDay.length) return 'Every day has moves that you avoid';
  return `${count} of ${fitsByDay.length} workouts ${count === 1 ? 'has' : 'have'} moves that you avoid`;
}

/**
 * How a program fits her, in the shape of `judgeFit`, with its `lessons`; null until the catalog has
 * them. It fits as its least fitting class does, and says how many of its days have moves that she avoids.
 */
export function judgeProgramFit(program, profile, classesById) {
  const lessonsByDay = workoutsOf(program.days).map((day) =>
    classesOfDay(day, profile, classesById).filter(Boolean),
  );
  const fitsByDay = lessonsByDay.map((day) => day.map((lesson) => judgeFit(lesson, profile)));
  const fits = fitsByDay.flat().sort((a, b) => b.rank - a.rank);
  if (fits.length === 0) return null;

  const misfits = fits.filter((fit) => !fit.fits);
  const holdsEveryDay = (reason) =>
    fitsByDay.every((day) => day.some(({ reasons }) => reasons.includes(reason)));
  const obstacles = [...new Set(misfits.map(({ reasons }) => reasons[0]))]
    .slice(0, OBSTACLES_NAMED)
    .map((reason) => (holdsEveryDay(reason) ? reason : `Some days: ${reason.toLowerCase()}`));
  const avoided = describeAvoided(fitsByDay);
  const isMostlyAvoided = fits.filter((fit) => fit.avoided.length > 0).length > fits.length / 2;

  let [verdict, reasons] = ['fits', [STAGE_NOTES[program.lifeStage] ?? 'Fits you']];
  if (misfits.length > 0) {
    [{ verdict }] = misfits;
    reasons = isMostlyAvoided ? [avoided, ...obstacles] : [...obstacles, avoided].filter(Boolean);
  } else if (avoided && !isForOtherStage({ tags: [program.lifeStage] }, profile)) {
    [verdict, reasons] = [
      'adapted',
      ['Adapted for you', `${avoided}. You get others in their place.`],
    ];
  }
  return {
    verdict,
    reasons,
    fits: misfits.length === 0,
    lessons: lessonsByDay.flat(),
    rank:
      8 * fits.some(({ hasEquipment }) => !hasEquipment) +
      4 * Boolean(program.level && program.level !== profile.level) +
      2 * !program.goals.includes(goalOf(profile)) +
      Number(misfits.length > 0),
  };
}

/** The `lifeStage` of the programs that are made for her now. Once she has brought everything back after a birth, none is. */
function programStageOf(profile) {
  const { tag, phase } = lifeStageOf(profile);
  return phase === 'later' && profile.resumedImpact ? null : tag;
}

function needsStageProgram(profile) {
  const { kind, phase } = lifeStageOf(profile);
  return kind === 'pregnant' || (kind === 'after_birth' && phase !== 'later');
}

/** Whether a program is all recovery classes, and her recovery after a birth is over. */
function isOutgrown(fit, profile) {
  const { phase } = lifeStageOf(profile);
  const isAllRecovery = fit?.lessons.every(({ tags }) => tags.includes('recovery'));
  return Boolean(isAllRecovery) && (phase === 'rebuilding' || phase === 'later');
}

/**
 * The program that one tap starts: one for her life stage, or else her place in the method, which
 * for a newcomer is block 1. In pregnancy and soon after a birth, she is offered her stage's program
 * again when she has finished it. At other times, a member who has chosen the method stays with it.
 */
export function suggestedProgram(programs, { profile, enrollments, classesById }) {
  const latest = enrollments.find(({ state }) => state !== 'abandoned');
  if (latest?.program.blockNumber && !needsStageProgram(profile)) {
    return blockFor(programs, enrollments);
  }

  const stage = programStageOf(profile);
  const fitOf = (program) => judgeProgramFit(program, profile, classesById);
  const forStage = programs.filter(
    (each) => stage && each.lifeStage === stage && isOut(each) && !isOutgrown(fitOf(each), profile),
  );
  const fitting = forStage.filter((each) => fitOf(each)?.fits);
  const choices = fitting.length > 0 ? fitting : forStage;
  return (
    choices.find((program) => !hasFinished(program, enrollments)) ??
    (needsStageProgram(profile) ? choices.at(-1) : undefined) ??
    blockFor(programs, enrollments)
  );
}

/** In pregnancy and soon after a birth: her stage's program, if she is still in another, or in one that she has outgrown. */
export function programToSwitchTo(programs, { enrollment, ...member }) {
  if (!isUnderWay(enrollment) || !needsStageProgram(member.profile)) return undefined;
  const suggested = suggestedProgram(programs, member);
  const { program } = enrollment;
  if (!suggested?.lifeStage || suggested === program) return undefined;
  const fit = judgeProgramFit(program, member.profile, member.classesById);
  return suggested.lifeStage !== program.lifeStage || isOutgrown(fit, member.profile)
    ? suggested
    : undefined;
}

/**
 * The Programs page, as `{program, enrollment, fit}`: what she is in, her life stage's programs, the
 * method as her one block, the rest by fit, and last those for other life stages.
 */
export function programsInOrder(programs, { profile, enrollments, classesById }) {
  const block = blockFor(programs, enrollments);
  const stage = programStageOf(profile);
  function placeOf({ program, enrollment }) {
    return [
      enrollment?.state === 'active',
      enrollment?.state === 'paused',
      Boolean(stage) && program.lifeStage === stage,
      program === block,
      !program.lifeStage,
      true,
    ].indexOf(true);
  }

  return programs
    .filter((program) => !program.blockNumber || program === block)
    .map((program) => ({
      program,
      enrollment: enrollmentIn(program, enrollments),
      fit: judgeProgramFit(program, profile, classesById),
    }))
    .reverse()
    .sort((a, b) => placeOf(a) - placeOf(b) || (a.fit?.rank ?? 0) - (b.fit?.rank ?? 0));
}
