// A seeded member who follows the sample method day by day, gets stronger, and has a life.
import { addDays } from '@fourte/rules/basics/days';
import { clamp, sumOf } from '@fourte/rules/basics/numbers';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { countedMoves } from '@fourte/rules/classes/timeline';
import { settingsOf, worksBigMuscles } from '@fourte/rules/loads/dumbbells';
import { historiesByExercise } from '@fourte/rules/loads/history';
import { loadToLog, prescribeLoad } from '@fourte/rules/loads/overload';
import { goEasyChoicesOf } from '@fourte/rules/profile/lifeStage';
import { USUAL_WEEKDAYS } from '@fourte/rules/programs/schedule';
import { inPounds } from './loads.js';
import { logOf } from './records.js';

const inKilos = (...dumbbellsKg) => ({ units: 'metric', dumbbellsKg });

const DUMBBELL_SETS = [
  inKilos(),
  inKilos(5),
  inKilos(0.5, 1, 1.5),
  inKilos(2, 3, 5),
  inKilos(1, 4, 12),
  inKilos(6, 10, 12),
  inKilos(1.25, 2.3, 4.5, 7.5, 16),
  inKilos(...settingsOf({ from: 2, to: 24, step: 2 })),
  inPounds(),
  inPounds(8, 20),
  inPounds(3, 5, 8, 12),
  inPounds(...settingsOf({ from: 5, to: 52.5, step: 2.5 })),
  { ...inPounds(5, 10, 15), units: 'metric' },
];

function randomFrom(seed) {
  let state = Math.imul(seed + 1, 2_654_435_761);
  const next = () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
  return {
    next,
    chance: (share) => next() < share,
    pick: (items) => items[Math.floor(next() * items.length)],
  };
}

/** What happens to her on one morning, as changes to her profile. */
function lifeEvents(profile, { chance, pick }) {
  const { today, breaks, goEasyOn, dueDate } = profile;
  const withoutPregnancy = { goEasyOn: goEasyOn.filter((on) => on !== 'pregnancy'), dueDate: null };
  if (dueDate === today) {
    const birth = { birthDate: today, hadCesarean: chance(0.3), hadPostnatalCheck: chance(0.7) };
    return { ...withoutPregnancy, ...birth };
  }
  if (dueDate && chance(0.0005)) return withoutPregnancy;
  if (!dueDate && !profile.birthDate && chance(0.001)) {
    return { goEasyOn: [...goEasyOn, 'pregnancy'], dueDate: addDays(today, pick([60, 120, 240])) };
  }
  if (!(breaks.at(-1)?.to >= today) && chance(0.012)) {
    const to = addDays(today, pick([3, 6, 9, 15, 30, 95]));
    return { breaks: [...breaks, { reason: pick(['ill', 'away', 'resting']), from: today, to }] };
  }
  if (chance(0.001)) return pick(DUMBBELL_SETS);
  return chance(0.02) ? { answeredLifeStage: true } : {};
}

/** She does what she can of a load. Her `strength` in a move is the most that she could lift once. */
function attempt({ kg, reps }, strength, { chance }) {
  const possibleReps = Math.floor(kg > 0 ? 30 * (strength / kg - 1) : 10 + strength);
  const spareReps = possibleReps - reps;
  const feelings = [
    chance(0.005) && 'hurt',
    spareReps > 6 && chance(0.4) && 'too_easy',
    spareReps < 0 && chance(0.6) && 'too_hard',
    spareReps >= 2 && chance(0.1) && 'just_right',
  ];
  return {
    spareReps,
    reps: chance(0.01) && !feelings[0] ? 0 : clamp(possibleReps, 1, reps),
    felt: feelings.find(Boolean) ?? null,
  };
}

const knownSteps = new Map();

// Members share few enough profiles that remembering their classes halves a simulation's time.
function countedStepsOf(lesson, profile) {
  const key = [lesson.id, profile.energy, profile.equipment, goEasyChoicesOf(profile)].join(' ');
  if (!knownSteps.has(key)) knownSteps.set(key, countedMoves(personalClass(lesson, profile).moves));
  return knownSteps.get(key);
}

/**
 * Lives `days` days from `firstDay`, a Monday, and returns her `profile` and `logs` at the end.
 *
 * @param [options.onAdvice] - Hears `{advice, step, profile, logs}` before each lift.
 * @param [options.answers] - Stand in place of her seeded ones.
 * @param [options.events] - Gives each morning's changes to her profile, in place of seeded ones.
 */
export function simulateMember(seed, { blocks, classesById }, options) {
  const { firstDay, days, onAdvice, answers, events = lifeEvents } = options;
  const random = randomFrom(seed);
  const { chance, pick } = random;
  const workouts = blocks.flatMap((block) => block.days);
  const [logs, histories, strengths] = [[], new Map(), new Map()];
  const build = 0.7 + random.next();
  let profile = {
    level: pick(['beginner', 'intermediate', 'advanced']),
    weekdays: USUAL_WEEKDAYS[pick([2, 3, 4])],
    goEasyOn: pick([[], [], [], ['knees'], ['back'], ['postpartum'], ['shoulders', 'floor']]),
    ownEquipment: ['dumbbells'],
    breaks: [],
    ...pick(DUMBBELL_SETS),
    ...answers,
  };

  function lift(step) {
    const advice = prescribeLoad(step, histories, profile);
    onAdvice?.({ advice, step, profile, logs });
    const strength = strengths.get(step.move.id) ?? build * (worksBigMuscles(step.move) ? 12 : 6);
    strengths.set(step.move.id, strength * 1.01);
    return { ...loadToLog(step, advice), ...attempt(advice, strength, random) };
  }

  function train() {
    const { versions } = workouts[logs.length % workouts.length];
    const lesson = classesById.get(versions.dumbbells);
    const lifts = countedStepsOf(lesson, profile).map(lift);
    const spareReps = sumOf(lifts, (each) => Math.min(each.spareReps, 5)) / lifts.length || 3;
    const log = logOf({
      classId: lesson.id,
      title: lesson.title,
      day: profile.today,
      minutes: lesson.durationMin,
      energy: profile.energy,
      rpe: clamp(Math.round(10 - spareReps + pick([0, 0, 1, 2, 3])), 1, 10),
      loads: lifts.map(({ spareReps: _, ...load }) => load),
    });
    logs.push(log);
    for (const [exercise, entries] of historiesByExercise([log])) {
      histories.set(exercise, [...(histories.get(exercise) ?? []), ...entries]);
    }
  }

  for (let offset = 0; offset < days; offset += 1) {
    profile = { ...profile, today: addDays(firstDay, offset) };
    profile = { ...profile, ...events(profile, random) };
    const pause = profile.breaks.at(-1)?.to >= profile.today ? profile.breaks.at(-1) : null;
    profile.energy = chance(0.1) ? pick(['low', 'sore']) : 'good';
    profile.equipment = pause && chance(0.7) ? [] : profile.ownEquipment;
    const isAble = !pause || pause.reason === 'away';
    if (isAble && profile.weekdays.includes((offset % 7) + 1) && chance(0.9)) train();
  }
  return { profile, logs };
}
