import { addDays } from '../basics/days.js';
import { listOf } from '../basics/text.js';
import { lifeStageOf } from '../profile/lifeStage.js';
import { logsOf, slotsOf } from '../programs/progress.js';
import { isLowDay } from '../workouts/logAnswers.js';
import { judgeFit } from './fit.js';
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

function explainRest(lesson, { areas, summary }) {
  if (areas.length === 0) return null;
  const opening = `You trained ${summary}, so`;
  if (rests(lesson, areas)) return `${opening} here is one for your ${listOf(areasOf(lesson))}.`;
  return isGentle(lesson) ? `${opening} here is something gentle.` : null;
}

function explainStage(lesson, { stage, leadingTag }) {
  if (lesson.tags.includes(leadingTag)) return STAGE_REASONS[leadingTag];
  return stage.kind === 'menopause' && isStrengthWork(lesson)
    ? 'Strength comes first through menopause, because it works muscle and bone.'
    : null;
}

function explain({ lesson, fits }, member) {
  if (!fits) return 'The closest match for you right now.';
  const restReason =
    isLowDay(member.profile) && isGentle(lesson)
      ? 'Something gentle, for how you feel today.'
      : explainRest(lesson, member.trained);
  const reasons = [explainStage(lesson, member), restReason].filter(Boolean);
  return reasons.join(' ') || 'Chosen for your level and what you have with you.';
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
 * A few classes for her today, each from another category, as `{lesson, why}`. They follow her life
 * stage first, and then rest what she trained yesterday.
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

  const bestByCategory = new Map();
  for (const lesson of candidatesAmong([...classesById.values()], programs, isLocked)) {
    const fit = judgeFit(lesson, profile);
    if (!fit.hasEquipment || (isLowDay(profile) && lesson.category === 'hiit')) continue;
    const candidate = { lesson, fits: fit.fits, drawbacks: drawbacksOf(lesson, fit, member) };
    const best = bestByCategory.get(lesson.category);
    if (!best || byDrawbacks(candidate, best) < 0) bestByCategory.set(lesson.category, candidate);
  }
  const ranked = [...bestByCategory.values()].sort(byDrawbacks);
  return ranked
    .filter(({ fits }) => fits || !ranked[0].fits)
    .slice(0, PICK_COUNT)
    .map((pick) => ({ lesson: pick.lesson, fits: pick.fits, why: explain(pick, member) }));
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
