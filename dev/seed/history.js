import { randomUUID } from 'node:crypto';
import { addDays, daysBetween, weekdayOf } from '@fourte/rules/basics/days';
import { roundTo } from '@fourte/rules/basics/numbers';
import { countedMoves } from '@fourte/rules/classes/timeline';
import { historiesByExercise } from '@fourte/rules/loads/history';
import { loadToLog, prescribeLoad } from '@fourte/rules/loads/overload';

const EFFORTS = [6, 7, 8, 6, 7, 7, 6, 8, 7];

const morningOf = (day) => new Date(`${day}T07:30`).toISOString();

const changeOf = (kind, day, data) => ({ kind, id: randomUUID(), updatedAt: morningOf(day), data });

/** She lifts what the app asks for. */
function loadsFor(lesson, { moves }, earlierLogs, profile) {
  const histories = historiesByExercise(earlierLogs);
  const steps = lesson.moves.map((step) => ({
    ...step,
    isLighter: lesson.isLighter,
    move: { equipment: [], ...moves.find(({ id }) => id === step.moveId) },
  }));
  return countedMoves(steps).map((step) =>
    loadToLog(step, prescribeLoad(step, histories, profile)),
  );
}

function methodHistory(catalog, profile, dates) {
  const enrollments = [];
  const logs = [];
  let ahead = dates;
  for (const block of catalog.programs.filter(({ blockNumber }) => blockNumber)) {
    ahead = ahead.filter((date) => morningOf(date) >= block.publishedAt);
    const itsDates = ahead.splice(0, block.days.length);
    if (itsDates.length === 0) break;
    const [startDate] = itsDates;
    const enrollment = changeOf('enrollment', startDate, {
      programId: block.id,
      startDate,
      starts: [{ at: morningOf(startDate), day: startDate }],
      state: 'active',
    });
    enrollments.push(enrollment);
    itsDates.forEach((day, index) => {
      const lesson = catalog.classes.find(({ id }) => id === block.days[index].versions.dumbbells);
      logs.push({
        classId: lesson.id,
        enrollmentId: enrollment.id,
        dayIndex: index + 1,
        day,
        startedAt: morningOf(day),
        minutes: lesson.durationMin,
        rpe: EFFORTS[logs.length % EFFORTS.length],
        loads: loadsFor(lesson, catalog, logs, { units: 'metric', ...profile, today: day }),
      });
    });
  }
  return [...enrollments, ...logs.map((log) => changeOf('workoutLog', log.day, log))];
}

function measurementOf(date, week) {
  const drift = (start, perWeek) => roundTo(start + perWeek * week + 0.3 * Math.sin(2 * week), 1);
  return changeOf('measurement', date, {
    date,
    weightKg: drift(67.4, -0.2),
    waistCm: drift(79, -0.35),
    hipCm: drift(101, -0.1),
  });
}

/** Sync changes for a member who followed the method and measured herself each Sunday, up to the day before `until`. */
export function sampleHistory({ catalog, profile, from, until }) {
  const days = Array.from({ length: daysBetween(from, until) }, (_, offset) =>
    addDays(from, offset),
  );
  const daysOn = (weekdays) => days.filter((day) => weekdays.includes(weekdayOf(day)));
  return [
    ...methodHistory(catalog, profile, daysOn(profile.weekdays)),
    ...daysOn([7]).map(measurementOf),
  ];
}
