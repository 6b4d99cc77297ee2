import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reminderDates } from '@fourte/rules/live/reminders';
import { circumstancesOf, profileOn } from '@fourte/rules/programs/adjustment';
import { agendaOf, datesToMoveTo, lessonsOfDay } from '@fourte/rules/programs/agenda';
import { followEnrollments } from '@fourte/rules/programs/enrollments';
import { check } from '@fourte/rules/schemas/check';
import { breakSchema } from '@fourte/rules/schemas/schedule';
import { weekStreak } from '@fourte/rules/workouts/activity';
import { lessonOf } from '../support/catalogView.js';
import { USUAL_ANSWERS } from '../support/client.js';
import { did, jan, programOf, started } from '../support/programs.js';

const programs = [
  programOf('method', [...'abcdabcd'], { blockNumber: 1 }),
  programOf('challenge', ['a', 'b', 'c', '', 'd', 'e', '', 'a']),
  programOf('long', [...'xxxxx']),
];
const classesById = new Map(
  [...'abcdex'].map((id) => [id, lessonOf({ id, durationMin: id === 'x' ? 45 : 35 })]),
);

const breakOf = (reason, from, to, more) => ({ reason, from: jan(from), to: jan(to), ...more });
const moved = (dayId, from, to) => ({
  id: `${dayId}`,
  updatedAt: jan(from),
  enrollmentId: 'hers',
  dayId,
  from: jan(from),
  to: jan(to),
});
const walked = (date, minutes) => did(null, date, { activity: 'walk', minutes });

/** For a member who started on Monday the 4th, and trains on Monday, Tuesday, Thursday and Saturday. */
function agendaOn(date, programId, { logs = [], movedWorkouts, ...answers } = {}) {
  const today = jan(date);
  const enrollments = programId ? [started({ id: 'hers', programId }, 4)] : [];
  return agendaOf(followEnrollments({ enrollments, programs, logs, today }), {
    profile: { ...USUAL_ANSWERS, today, ...answers },
    classesById,
    logs,
    movedWorkouts,
  });
}

/** Her next four workouts, as "day@date". */
const nextFour = (...facts) =>
  agendaOn(...facts)
    .schedule.slice(0, 4)
    .map(({ day, date }) => `${day.dayIndex}@${Number(date.slice(-2))}`)
    .join(' ');

function weekOn(...facts) {
  const { daysDone, plannedDays, isComplete } = agendaOn(...facts).week;
  return `${daysDone} of ${plannedDays}${isComplete ? ', complete' : ''}`;
}

test('the method follows her weekdays, another program its rest days, and a missed day waits', () => {
  assert.equal(nextFour(4, 'method'), '1@4 2@5 3@7 4@9');
  assert.equal(nextFour(6, 'method', { logs: [did('a', 4)] }), '2@7 3@9 4@11 5@12');
  assert.equal(nextFour(5, 'challenge', { logs: [did('a', 4)] }), '2@5 3@6 5@8 6@9');
  assert.equal(nextFour(9, 'challenge', { logs: [did('a', 4)] }), '2@9 3@10 5@12 6@13');
  const misdated = did('a', 4, { day: '2028-02-11', startedAt: '2027-01-04T09:00:00.000Z' });
  assert.match(nextFour(6, 'challenge', { logs: [misdated] }), /^2@6/);
});

test('nothing extra moves a workout: at 148 minutes, Saturday’s stays', () => {
  const workouts = [did('a', 4), did('b', 5), did('c', 7)].map((log) => ({ ...log, minutes: 35 }));
  for (const logs of [
    [...workouts, did('x', 8, { minutes: 43 })],
    [...workouts, walked(8, 200), did('x', 9)],
    workouts.map((log) => ({ ...log, minutes: 90 })),
  ]) {
    assert.match(nextFour(9, 'method', { logs }), /^4@9/);
  }
});

test('a program’s own week stays under three hours, and says when that holds a workout back', () => {
  assert.equal(nextFour(4, 'long'), '1@4 2@5 3@6 4@11');
  assert.equal(agendaOn(4, 'long').schedule[3].waitsForNextWeek, true);
});

test('a moved workout leaves the others where they were, before and after she does it', () => {
  const later = { movedWorkouts: [moved(1, 4, 6)] };
  assert.equal(nextFour(4, 'method', later), '2@5 1@6 3@7 4@9');
  assert.equal(nextFour(5, 'method', later), '2@5 1@6 3@7 4@9');
  const earlier = {
    logs: [did('a', 4), did('b', 5), did('c', 6)],
    movedWorkouts: [moved(3, 7, 6)],
  };
  assert.match(nextFour(7, 'method', earlier), /^4@9/);
  assert.equal(nextFour(4, 'challenge', { movedWorkouts: [moved(2, 5, 7)] }), '1@4 3@6 2@7 5@8');
});

test('a workout makes way for one that moves to its day, and a missed move lapses', () => {
  assert.equal(nextFour(4, 'method', { movedWorkouts: [moved(1, 4, 5)] }), '1@5 2@7 3@9 4@11');
  assert.equal(nextFour(7, 'method', { movedWorkouts: [moved(1, 4, 6)] }), '1@7 2@9 3@11 4@12');
  const thereAndBack = [moved(1, 6, 4), moved(1, 4, 6)];
  assert.equal(nextFour(4, 'method', { movedWorkouts: thereAndBack }), '1@4 2@5 3@7 4@9');
});

test('a workout can’t move to the past, into a break or onto a day that has had its workout', () => {
  const facts = { logs: [did('a', 4)], breaks: [breakOf('away', 8, 9)] };
  const agenda = agendaOn(4, 'method', facts);
  assert.deepEqual(
    datesToMoveTo(agenda.schedule[0], agenda, { ...facts, today: jan(4) }).map(
      ({ date, other }) => [date, other?.day.dayIndex],
    ),
    [
      [jan(6), undefined],
      [jan(7), 3],
      [jan(10), undefined],
    ],
  );
});

test('nothing is planned in a break, unless she trains on while away', () => {
  assert.equal(nextFour(4, 'method', { breaks: [breakOf('ill', 5, 10)] }), '1@4 2@11 3@12 4@14');
  const away = breakOf('away', 5, 10, { trainsOn: true, equipment: [] });
  assert.equal(nextFour(4, 'method', { breaks: [away] }), '1@4 2@5 3@7 4@9');
  assert.equal(nextFour(4, 'method', { breaks: [away, breakOf('ill', 7, 7)] }), '1@4 2@5 3@9 4@11');
});

test('today’s answers hold for today alone, and a trip’s equipment for its days', () => {
  const stored = { ...USUAL_ANSWERS, usualMinutes: 30, today: jan(4) };
  const breaks = [breakOf('away', 6, 7, { trainsOn: true, equipment: ['bands'] })];
  const adjustment = { day: jan(4), answers: { minutes: null, energy: 'low', equipment: [] } };
  const profile = { ...stored, ...circumstancesOf(stored, { adjustment, breaks, today: jan(4) }) };
  const answersOf = ({ minutes, energy, equipment }) => [minutes, energy, ...equipment];
  assert.deepEqual(
    [4, 5, 6].map((date) => answersOf(profileOn(jan(date), profile))),
    [
      [null, 'low'],
      [30, 'good', 'dumbbells'],
      [30, 'good', 'bands'],
    ],
  );
  const nextDay = circumstancesOf(stored, { adjustment, breaks, today: jan(5) });
  assert.deepEqual(answersOf(nextDay), [30, 'good', 'dumbbells']);
});

test('a week that a break touches never ends her streak, and outside activity adds to it', () => {
  const logs = [did('a', 4), did('a', 25)];
  assert.equal(weekStreak(logs, jan(26)), 1);
  assert.equal(weekStreak(logs, jan(26), [breakOf('ill', 17, 18)]), 2);
  assert.equal(weekStreak(logs, jan(26), [breakOf('ill', 18, 24)]), 1);
  assert.equal(weekStreak([...logs, walked(12, 30)], jan(26), [breakOf('away', 18, 24)]), 3);
});

test('a break ends after it begins, within a year', () => {
  const problemOf = (fields) =>
    check(breakSchema, { ...breakOf('ill', 5, 5), ...fields }).problems?.[0].message;
  assert.equal(problemOf({}), undefined);
  assert.match(problemOf({ to: jan(4) }), /can’t be before the first/);
  assert.match(problemOf({ to: '2029-01-01' }), /up to a year/);
});

test('a week is complete once she has done her planned days, whatever its minutes', () => {
  const logs = [did('a', 4), did('b', 5), did('c', 7), did('d', 9)];
  assert.equal(weekOn(9, 'method', { logs }), '4 of 4, complete');
  assert.equal(weekOn(10, 'method', { logs: [did('a', 7), did('b', 9)] }), '2 of 4');
  assert.equal(
    weekOn(6, 'method', { logs: logs.slice(0, 2), breaks: [breakOf('away', 6, 12)] }),
    '2 of 2, complete',
  );
  assert.equal(weekOn(9, null, { logs }), '4 of 4, complete');
  assert.equal(weekOn(9, null, { logs: [walked(4, 180)] }), '0 of 4');
});

test('another class makes up for a missed workout, but not for one that is still to come', () => {
  const logs = [did('a', 4), did('b', 5), did('x', 6), did('c', 7)];
  assert.equal(weekOn(8, 'method', { logs }), '3 of 4');
  assert.equal(weekOn(10, 'method', { logs }), '4 of 4, complete');
});

test('the week’s planned days are her program’s, and never the optional fifth', () => {
  assert.equal(weekOn(4, 'challenge', { daysPerWeek: 2, weekdays: [1, 4] }), '0 of 5');
  assert.equal(weekOn(4, 'method', { daysPerWeek: 5, weekdays: [1, 2, 4, 5, 6] }), '0 of 4');
});

test('her week has the same planned days before and after a block ends in it', () => {
  const dates = [4, 5, 7, 9, 11, 12, 18, 19];
  const logs = [...'abcdabcd'].map((id, index) => did(id, dates[index]));
  assert.equal(weekOn(18, 'method', { logs: logs.slice(0, 6) }), '0 of 4');
  assert.equal(weekOn(18, 'method', { logs: logs.slice(0, 7) }), '1 of 4');
  assert.equal(weekOn(19, 'method', { logs }), '2 of 4');
});

test('a done day lasts as long as she logged', () => {
  const [day] = agendaOn(5, 'method', { logs: [did('a', 4, { minutes: 12 })] }).enrollment.days;
  assert.equal(lessonsOfDay(day, USUAL_ANSWERS, classesById)[0].minutes, 12);
  assert.equal(lessonsOfDay(day, USUAL_ANSWERS, new Map())[0].minutes, 12);
});

test('days on which her program was paused weren’t planned', () => {
  const cameBackOn = (date) => ({ logs: [did('a', 4), did('b', date)] });
  assert.equal(weekOn(24, 'challenge', cameBackOn(24)), '1 of 1, complete');
  assert.equal(weekOn(24, 'method', cameBackOn(24)), '1 of 1, complete');
  assert.equal(weekOn(21, 'method', cameBackOn(21)), '1 of 2');
  assert.equal(weekOn(24, 'method', cameBackOn(21)), '1 of 2');
  assert.equal(weekOn(17, 'challenge', cameBackOn(17)), '1 of 5');
});

test('reminders follow a moved workout and a program’s own days, and then her weekdays', () => {
  const remindedOn = (date, programId, facts) =>
    reminderDates(agendaOn(date, programId, facts), {
      ...USUAL_ANSWERS,
      ...facts,
      today: jan(date),
    })
      ?.slice(0, 8)
      .map((day) => Number(day.slice(-2)))
      .join(' ') ?? 'weekly';
  assert.equal(remindedOn(4, null), 'weekly');
  assert.equal(remindedOn(4, 'method'), 'weekly');
  assert.equal(remindedOn(4, 'method', { movedWorkouts: [moved(1, 4, 6)] }), '5 6 7 9 11 12 14 16');
  assert.equal(remindedOn(4, 'method', { logs: [did('a', 4)] }), '5 7 9 11 12 14 16 18');
  assert.equal(remindedOn(4, 'challenge'), '4 5 6 8 9 11 12 14');
  assert.equal(remindedOn(4, null, { breaks: [breakOf('ill', 5, 10)] }), '4 11 12 14 16 18 19 21');
});

test('changing programs midweek keeps the days that she did in the first', () => {
  const enrollments = [
    started({ id: 'first', programId: 'challenge' }, 4),
    started({ id: 'hers', programId: 'method' }, 7),
  ];
  function weekAfter(logs, today) {
    const followed = followEnrollments({ enrollments, programs, logs, today });
    return agendaOf(followed, { profile: { ...USUAL_ANSWERS, today }, classesById, logs }).week;
  }
  const logs = [did('a', 4), did('b', 5), did('a', 7), did('b', 9)];
  assert.deepEqual(weekAfter(logs.slice(0, 2), jan(7)), {
    daysDone: 2,
    plannedDays: 4,
    isComplete: false,
  });
  assert.deepEqual(weekAfter(logs, jan(9)), { daysDone: 4, plannedDays: 4, isComplete: true });
});
