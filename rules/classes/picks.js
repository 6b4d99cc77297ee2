import { addDays, ordinalOf } from '../basics/days.js';
import { listOf } from '../basics/text.js';
import { lifeStageOf } from '../profile/lifeStage.js';
import { logsOf, slotsOf } from '../programs/progress.js';
import { isLowDay } from '../workouts/logAnswers.js';
import { judgeFit, STAGE_NOTES } from './fit.js';
import { isGentle, STRENGTH_CATEGORIES } from './recommend.js';

const PICK_COUNT = 4;

// Body parts that work together rest together.
const AREAS = {
  'lower body': ['legs', 'glutes'],
  'upper body': ['arms', 'shoulders', 'back', 'chest'],
  core: ['core'],
};
const ALL_AREAS = Object.keys(AREAS);

const AREAS_OF_ACTIVITIES = { run: ['lower body'], ride: ['lower body'] };

const STAGE_REASONS = {
  pregnancy: 'Made for pregnancy, at a pace where you can talk.',
  postnatal: 'Made for easing back in after a birth.',
};

const MENOPAUSE_REASON =
  'Strength comes first through menopause, because it works muscle and bone.';
const PLAIN_REASON = 'Chosen for your level and what you have with you.';

function areasOf({ bodyParts }) {
  if (bodyParts.includes('full_body')) return ALL_AREAS;
  return ALL_AREAS.filter((area) => AREAS[area].some((part) => bodyParts.includes(part)));
}

/** What a workout leaves in need of a day's rest. A gentle class, or cardio for the whole body, leaves nothing. */
function areasTiredBy({ classId, activity }, classesById) {
  const lesson = classesById.get(classId);
  if (!lesson) return AREAS_OF_ACTIVITIES[activity] ?? [];
  const isLight = lesson.category === 'cardio' && lesson.bodyParts.includes('full_body');
  return isLight || isGentle(lesson) ? [] : areasOf(lesson);
}

const nameAreas = (areas) => (areas.length === ALL_AREAS.length ? 'whole body' : listOf(areas));

/** The `areas` that she trained yesterday or today, and a `summary` such as "your core yesterday". */
function recentWork(logs, today, classesById) {
  const [before, now] = [addDays(today, -1), today].map((date) => {
    const tired = logs
      .filter(({ day }) => day === date)
      .flatMap((log) => areasTiredBy(log, classesById));
    return ALL_AREAS.filter((area) => tired.includes(area));
  });
  const onlyBefore = before.filter((area) => !now.includes(area));
  const phrases = [
    onlyBefore.length > 0 && `your ${nameAreas(onlyBefore)} yesterday`,
    now.length > 0 && `your ${nameAreas(now)} today`,
  ];
  return { areas: [...before, ...now], summary: listOf(phrases.filter(Boolean)) };
}

const rests = (lesson, areas) => !areasOf(lesson).some((area) => areas.includes(area));

const isStrengthWork = ({ category }) => STRENGTH_CATEGORIES.includes(category);

/** What counts against a class as a pick, the weightiest first. */
function drawbacksOf(lesson, fit, { profile, stage, leadingTag, trained, doneIds }) {
  const isForHerStage = lesson.tags.includes(leadingTag);
  const isRestful = rests(lesson, trained.areas);
  return [
    !fit.fits,
    !isForHerStage,
    !lesson.tags.includes(stage.tag) && lesson.tags.some((tag) => tag in STAGE_REASONS),
    isLowDay(profile) && !isGentle(lesson),
    !isRestful && !isGentle(lesson),
    !isRestful,
    stage.kind === 'menopause' && !isStrengthWork(lesson),
    lesson.durationMin > (profile.minutes ?? Infinity),
    doneIds.has(lesson.id),
    fit.rank,
  ];
}

function byDrawbacks({ drawbacks: a }, { drawbacks: b }) {
  const index = a.findIndex((drawback, place) => drawback !== b[place]);
  return index < 0 ? 0 : a[index] - b[index];
}

/** The best of the candidates. Those that are equally good take turns, a day each. */
function bestOn(day, candidates) {
  const best = candidates.reduce((a, b) => (byDrawbacks(b, a) < 0 ? b : a));
  const equals = candidates
    .filter((candidate) => byDrawbacks(candidate, best) === 0)
    .sort((a, b) => (a.lesson.id < b.lesson.id ? -1 : 1));
  return equals.at(ordinalOf(day) % equals.length);
}

function explainRest(lesson, { areas, summary }) {
  if (areas.length === 0) return null;
  const opening = `You trained ${summary}, so`;
  if (rests(lesson, areas)) return `${opening} here is one for your ${listOf(areasOf(lesson))}.`;
  return isGentle(lesson) ? `${opening} here is something gentle.` : null;
}

function explainStage(lesson, { stage, leadingTag }) {
  if (lesson.tags.includes(leadingTag)) return STAGE_REASONS[leadingTag];
  return stage.kind === 'menopause' && isStrengthWork(lesson) ? MENOPAUSE_REASON : null;
}

function explain({ lesson, fits }, member) {
  if (!fits) return 'The closest match for you right now.';
  const restReason =
    isLowDay(member.profile) && isGentle(lesson)
      ? 'Something gentle, for how you feel today.'
      : explainRest(lesson, member.trained);
  const reasons = [explainStage(lesson, member), restReason].filter(Boolean);
  return reasons.join(' ') || PLAIN_REASON;
}

/** What can be said of the whole list: what leads it, and what holds for every class in it. */
function explainAll(picks, { profile, stage, leadingTag, trained: { areas, summary } }) {
  if (!picks[0]?.fits) return 'The closest matches for you right now.';
  const lessons = picks.map(({ lesson }) => lesson);
  const [first] = lessons;
  const areRestful = areas.length > 0 && lessons.every((one) => rests(one, areas) || isGentle(one));
  const reasons = [
    first.tags.includes(leadingTag) &&
      `Classes ${STAGE_NOTES[leadingTag].toLowerCase()} come first.`,
    stage.kind === 'menopause' && isStrengthWork(first) && MENOPAUSE_REASON,
    isLowDay(profile) && isGentle(first) && 'The gentlest lead, for how you feel today.',
    areRestful && `You trained ${summary}, so these go easy there.`,
  ];
  return reasons.filter(Boolean).join(' ') || PLAIN_REASON;
}

/** The classes to pick from: not the method's, which come to her through it, and not locked ones while she has others. */
function candidatesAmong(classes, programs, isLocked) {
  const inMethod = new Set(
    programs
      .filter(({ blockNumber }) => blockNumber)
      .flatMap(({ days }) => days.flatMap(slotsOf).flat()),
  );
  const others = classes.filter(({ id }) => !inMethod.has(id));
  const playable = others.filter((lesson) => !isLocked(lesson));
  return playable.length > 0 ? playable : others;
}

/**
 * Her `picks` for today, each from another category, as `{lesson, fits, why}`, and `why` for the whole list.
 * They follow her life stage first, and then rest what she trained yesterday.
 */
export function picksFor({ classesById, programs, profile, logs, isLocked = () => false }) {
  const stage = lifeStageOf(profile);
  const member = {
    profile,
    stage,
    leadingTag: stage.tag in STAGE_REASONS && stage.phase !== 'later' ? stage.tag : null,
    trained: recentWork(logs, profile.today, classesById),
    doneIds: new Set(logs.map(({ classId }) => classId)),
  };

  const candidates = candidatesAmong([...classesById.values()], programs, isLocked).flatMap(
    (lesson) => {
      const fit = judgeFit(lesson, profile);
      if (!fit.hasEquipment || (isLowDay(profile) && lesson.category === 'hiit')) return [];
      return { lesson, fits: fit.fits, drawbacks: drawbacksOf(lesson, fit, member) };
    },
  );
  const fitting = candidates.filter(({ fits }) => fits);

  const picks = [];
  let left = fitting.length > 0 ? fitting : candidates;
  while (left.length > 0 && picks.length < PICK_COUNT) {
    const { lesson, fits } = bestOn(profile.today, left);
    picks.push({ lesson, fits, why: explain({ lesson, fits }, member) });
    left = left.filter((other) => other.lesson.category !== lesson.category);
  }
  return { picks, why: explainAll(picks, member) };
}

/** Whether she is choosing her own classes: no program is active, and her last class came after any that she followed. */
export function picksFreely(enrollment, logs) {
  const last = logs.findLast(({ activity }) => !activity);
  if (!last || !enrollment) return Boolean(last);
  const isSetAside = enrollment.state === 'paused' || enrollment.state === 'completed';
  return (
    isSetAside &&
    last.startedAt > enrollment.starts.at(-1).at &&
    !logsOf(enrollment.days).includes(last)
  );
}
