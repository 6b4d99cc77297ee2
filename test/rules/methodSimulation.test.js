import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, mondayOf } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import { LEVEL_ORDER } from '@fourte/rules/classes/fit';
import { expressSwapFor } from '@fourte/rules/classes/recommend';
import { countedMoves } from '@fourte/rules/classes/timeline';
import { historiesByExercise, loadToLog, prescribeLoad } from '@fourte/rules/loads/overload';
import { blockAfter, lessonsOfDay, agendaOf } from '@fourte/rules/programs/agenda';
import { followEnrollments, startedEnrollment } from '@fourte/rules/programs/enrollments';
import { USUAL_WEEKDAYS } from '@fourte/rules/programs/schedule';
import { weeklyMinutes } from '@fourte/rules/workouts/activity';
import fc from 'fast-check';
import { viewOfSamples } from '../support/catalogView.js';
import { logOf } from '../support/records.js';

const FIRST_DAY = '2027-01-04';
const DAYS = 12 * 7;
const PROFILE_CHANGES_ON = 66;
const isOnBreak = (offset) => offset >= 40 && offset < 55;
const EQUIPMENT_SETS = [[], ['bands'], ['dumbbells'], ['bands', 'dumbbells']];

const { classes, classesById, programs, blocks } = viewOfSamples(Date.parse(FIRST_DAY));

const profileOf = (level, equipment, daysPerWeek) => ({
  goal: 'tone',
  goEasyOn: [],
  units: 'metric',
  dumbbellsKg: [2, 3, 4],
  level,
  equipment,
  daysPerWeek,
  weekdays: USUAL_WEEKDAYS[daysPerWeek],
});

const assertSheOwns = (profile, lesson) =>
  assert.deepEqual(
    lesson.equipment.filter((item) => !profile.equipment.includes(item)),
    [],
  );

function checkAgenda({ enrollment, schedule, extra }, member) {
  assert.deepEqual(
    schedule.map(({ day }) => day.dayIndex),
    enrollment.days.filter(({ isDone }) => !isDone).map(({ dayIndex }) => dayIndex),
  );
  const planned = [
    ...schedule.map(({ day, date }) => ({ date, lesson: lessonsOfDay(day, member)[0].lesson })),
    ...(extra ? [extra] : []),
  ];
  for (const { lesson } of planned) assertSheOwns(member.profile, lesson);
  for (const monday of new Set(planned.map(({ date }) => mondayOf(date)))) {
    const thatWeek = planned.filter(({ date }) => mondayOf(date) === monday);
    assert.ok(
      weeklyMinutes(member.logs, monday) + sumOf(thatWeek, ({ lesson }) => lesson.durationMin) <
        180,
    );
    assert.ok(thatWeek.length <= member.profile.daysPerWeek);
  }
}

function train({ logs, profile, today }, lesson, programDay) {
  assertSheOwns(profile, lesson);
  const histories = historiesByExercise(logs);
  const loads = countedMoves(lesson.moves).map((step) =>
    loadToLog(step, prescribeLoad(step, histories, { ...profile, today })),
  );
  logs.push(
    logOf({ classId: lesson.id, day: today, minutes: lesson.durationMin, loads, ...programDay }),
  );
}

function simulate(firstProfile, seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: DAYS });
  const member = { profile: firstProfile, classesById, logs: [] };
  const stored = new Map();
  const followed = () =>
    followEnrollments({ enrollments: [...stored.values()], programs, ...member });
  const start = (enrollment) =>
    stored.set(
      enrollment.id,
      startedEnrollment(enrollment, {
        enrollments: [...stored.values()],
        now: Date.parse(`${member.today}T08:00Z`),
        today: member.today,
      }),
    );
  let pauses = 0;

  for (const [offset, roll] of rolls.entries()) {
    member.today = addDays(FIRST_DAY, offset);
    if (offset === PROFILE_CHANGES_ON) {
      member.profile = profileOf(
        LEVEL_ORDER[roll % 3],
        EQUIPMENT_SETS[roll % 4],
        2 + (Math.floor(roll / 4) % 4),
      );
    }
    if (isOnBreak(offset)) continue;

    const [current] = followed();
    if (current?.state === 'paused') {
      pauses += 1;
      start(current);
    } else if (current?.state !== 'active') {
      start({
        id: `enrollment-${stored.size}`,
        programId: (current ? blockAfter(current.program, blocks, followed()) : blocks[0]).id,
      });
    }
    const agenda = agendaOf(followed(), member);
    checkAgenda(agenda, member);

    const [{ day, date }] = agenda.schedule;
    const [{ lesson }] = lessonsOfDay(day, member);
    const [missesIt, isShortOnTime] = [roll < 15, roll >= 92];
    if (missesIt) continue;
    if (date === member.today) {
      train(member, isShortOnTime ? expressSwapFor(lesson, classes, member.profile) : lesson, {
        enrollmentId: agenda.enrollment.id,
        dayIndex: day.dayIndex,
      });
    }
    if (agenda.extra?.date === member.today) train(member, agenda.extra.lesson);
  }
  return { logs: member.logs, enrollments: followed(), pauses };
}

test('twelve weeks of the method hold for every level, equipment and number of days', () => {
  const profiles = LEVEL_ORDER.flatMap((level) =>
    EQUIPMENT_SETS.flatMap((equipment) =>
      [2, 3, 4, 5].map((days) => profileOf(level, equipment, days)),
    ),
  );
  let allPauses = 0;
  for (const [seed, profile] of profiles.entries()) {
    const { logs, enrollments, pauses } = simulate(profile, seed);
    allPauses += pauses;
    assert.ok(enrollments.some(({ state }) => state === 'completed'));
    for (const { id, completedDays } of enrollments) {
      const loggedDays = logs
        .filter(({ enrollmentId }) => enrollmentId === id)
        .map(({ dayIndex }) => dayIndex);
      assert.deepEqual(
        loggedDays,
        loggedDays.map((_, index) => index + 1),
      );
      assert.deepEqual(completedDays, loggedDays);
    }
  }
  assert.ok(allPauses > profiles.length / 2);
});

test('a beginner with 2, 3 and 4 kg dumbbells moves up through them', () => {
  const weightsUsed = (days) =>
    [
      ...new Set(
        simulate(profileOf('beginner', ['dumbbells'], days), days).logs.flatMap(({ loads }) =>
          loads.map(({ kg }) => kg),
        ),
      ),
    ].filter(Boolean);
  for (const days of [2, 3]) assert.deepEqual(weightsUsed(days).slice(0, 2), [2, 3]);
  for (const days of [4, 5]) assert.deepEqual(weightsUsed(days), [2, 3, 4]);
});

test('every method workout has an Express swap for the same body parts', () => {
  for (const [version, classId] of blocks
    .flatMap(({ days }) => days)
    .flatMap(({ versions }) => Object.entries(versions))) {
    const lesson = classesById.get(classId);
    const swap = expressSwapFor(lesson, classes, profileOf('beginner', [version], 4));
    assert.ok(swap.durationMin < Math.min(30, lesson.durationMin));
    assert.ok(swap.bodyParts.some((part) => lesson.bodyParts.includes(part)));
  }
});
