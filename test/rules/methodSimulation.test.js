// MEMBERS=300 node --test test/rules/methodSimulation.test.js runs the full simulation.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, mondayOf, weekdayOf } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import { datesToMoveTo, lessonsOfDay } from '@fourte/rules/programs/agenda';
import { isDayOff } from '@fourte/rules/programs/breaks';
import { suggestedProgram } from '@fourte/rules/programs/choose';
import { isUnderWay, programDayOf } from '@fourte/rules/programs/enrollments';
import { nextOpenDay, workoutsOf } from '@fourte/rules/programs/progress';
import { inWeekOf } from '@fourte/rules/programs/schedule';
import { weekStreak } from '@fourte/rules/workouts/activity';
import { viewOfSamples } from '../support/catalogView.js';
import { createTwoDeviceMember } from '../support/twoDeviceMember.js';

const MEMBERS = Number(process.env.MEMBERS ?? 4);
const FIRST_DAY = '2027-01-04';

const catalog = viewOfSamples(Date.parse(FIRST_DAY));
const { classes, classesById, programs } = catalog;

const datesOf = ({ schedule }) => new Map(schedule.map(({ day, date }) => [day.id, date]));

const doneOf = ({ enrollments }) =>
  enrollments.flatMap(({ ids, days }) =>
    days.filter(({ doneOn }) => doneOn).flatMap((day) => ids.map((id) => `${id}/${day.id}`)),
  );

function checkSchedule({ enrollment, schedule, week, profile }) {
  const open = workoutsOf(enrollment.days).filter(({ isDone }) => !isDone);
  assert.equal(new Set(schedule.map(({ day }) => day)).size, open.length, 'nothing is skipped');
  assert.equal(new Set(schedule.map(({ date }) => date)).size, open.length, 'one workout a day');
  for (const { date, freedDates } of schedule) {
    assert.ok(date >= profile.today && !isDayOff(profile.breaks, date));
    const isHerDay =
      profile.weekdays.includes(weekdayOf(date)) || date === enrollment.starts.at(-1).day;
    assert.ok(isHerDay || freedDates || !enrollment.program.blockNumber);
    const unmoved = inWeekOf(date, schedule).filter((entry) => !entry.freedDates);
    assert.ok(sumOf(unmoved, ({ minutes }) => minutes) < 180);
  }
  const left = inWeekOf(profile.today, schedule).length;
  assert.ok(
    left === 0 || week.daysDone + left <= week.plannedDays,
    'the week counts what it shows',
  );
}

/** Things that happen on a day, each with its chance in a hundred. Each checks its own outcome. */
const EVENTS = {
  'falls ill or travels': [
    2,
    (member) => {
      const from = addDays(member.today, member.roll(7) - 3);
      const trainsOn = member.roll(3) === 0;
      member.save('break', {
        reason: trainsOn ? 'away' : member.choose(['ill', 'away', 'resting']),
        from,
        to: addDays(from, member.roll(18)),
        trainsOn,
        equipment: trainsOn ? member.choose([[], ['bands']]) : null,
      });
    },
  ],
  'moves a workout': [
    6,
    (member, before) => {
      const entry = member.choose(before.schedule.slice(0, 3));
      const target = member.choose(datesToMoveTo(entry, before, before.profile));
      if (!target) return;
      const { enrollmentId, dayId } = programDayOf(before.enrollment, entry.day);
      member.save('movedWorkout', { enrollmentId, dayId, from: entry.date, to: target.date });
      const after = datesOf(member.look());
      assert.equal(after.get(dayId), target.date);
      assert.ok(![...after.values()].includes(entry.date), 'the day that she freed stays free');
    },
  ],
  'does something extra': [
    12,
    (member, before) => {
      const nextIds = nextOpenDay(before.enrollment.days).slots.flatMap(({ classIds }) => classIds);
      const lesson = member.choose(classes.filter(({ id }) => !nextIds.includes(id)));
      const doneDay = before.enrollment.days.find(({ doneOn }) => doneOn);
      const repeat = doneDay && {
        classId: doneDay.slots[0].log.classId,
        ...programDayOf(before.enrollment, doneDay),
      };
      member.log({
        minutes: 90,
        ...(member.choose([{ classId: lesson.id }, repeat, null]) ?? { activity: 'run' }),
      });
      const after = member.look();
      assert.deepEqual(datesOf(after), datesOf(before));
      assert.deepEqual(after.enrollment.completedDays, before.enrollment.completedDays);
    },
  ],
  'starts a challenge': [
    1,
    (member, { enrollment }) => {
      member.join(
        member.choose(programs.filter((each) => !each.blockNumber && each !== enrollment.program)),
      );
    },
  ],
};

function syncDevices(member) {
  const doneApart = [member.look(), member.switchDevice().look()].flatMap(doneOf);
  member.sync();
  const [one, other] = [member.look(), member.switchDevice().look()];
  const done = new Set(doneOf(one));
  assert.deepEqual(
    doneApart.filter((day) => !done.has(day)),
    [],
    'no done day is lost',
  );
  assert.deepEqual([datesOf(one), one.week], [datesOf(other), other.week]);
}

function trainIfPlanned(member, { enrollment, schedule: [{ day, date }], profile }) {
  if (date !== member.today || member.roll(100) < 12) return;
  for (const { lesson, minutes, isDone } of lessonsOfDay(day, profile, classesById)) {
    assert.ok(!day.versions || lesson.equipment.every((item) => profile.equipment.includes(item)));
    if (!isDone) member.log({ classId: lesson.id, minutes, ...programDayOf(enrollment, day) });
  }
}

function liveOneYear(seed, tally) {
  const member = createTwoDeviceMember(seed, catalog);
  let streak = 0;
  for (let offset = 0; offset < 364; offset += 1) {
    member.today = addDays(FIRST_DAY, offset);
    if (offset === 120 && seed % 5 === 0) member.answers.goEasyOn = ['pregnancy'];
    if (member.roll(100) < 10) member.switchDevice();

    let agenda = member.look();
    if (agenda.enrollment?.state !== 'active') {
      tally(agenda.enrollment?.state ?? 'new');
      member.join(
        isUnderWay(agenda.enrollment)
          ? agenda.enrollment.program
          : suggestedProgram(programs, agenda),
      );
      agenda = member.look();
    }
    for (const [name, [chance, happen]] of Object.entries(EVENTS)) {
      if (member.roll(100) >= chance) continue;
      tally(name);
      happen(member, agenda);
      agenda = member.look();
    }
    checkSchedule(agenda);
    trainIfPlanned(member, agenda);

    if (weekdayOf(member.today) !== 7) continue;
    syncDevices(member);
    const { logs, profile, week } = member.look();
    const monday = mondayOf(member.today);
    const hasTrained = logs.some(({ day }) => day >= monday);
    const isExcused = profile.breaks.some(({ from, to }) => from <= member.today && to >= monday);
    const lowest = hasTrained || isExcused ? streak + Number(hasTrained) : 0;
    streak = weekStreak(logs, addDays(member.today, 1), profile.breaks);
    assert.ok(streak >= lowest, 'a week with a workout or a break keeps her streak');
    if (week.isComplete) tally('complete week');
  }
  const { enrollments } = member.look();
  if (enrollments.some(({ ids }) => ids.length > 1)) tally('started on both devices');
}

test(`a year of schedules holds for ${MEMBERS} members with two devices each`, (context) => {
  const counts = {};
  for (let seed = 0; seed < MEMBERS; seed += 1) {
    try {
      liveOneYear(seed, (name) => (counts[name] = (counts[name] ?? 0) + 1));
    } catch (cause) {
      throw new Error(`Member ${seed}: ${cause.message}`, { cause });
    }
  }
  context.diagnostic(JSON.stringify(counts));
  for (const name of [
    ...Object.keys(EVENTS),
    'paused',
    'completed',
    'complete week',
    'started on both devices',
  ]) {
    assert.ok(counts[name] >= MEMBERS / 2, name);
  }
});
