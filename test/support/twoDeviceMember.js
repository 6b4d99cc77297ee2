import { LEVEL_ORDER } from '@fourte/rules/classes/fit';
import { circumstancesOf } from '@fourte/rules/programs/adjustment';
import { agendaOf } from '@fourte/rules/programs/agenda';
import {
  enrollmentIn,
  followEnrollments,
  startedEnrollment,
} from '@fourte/rules/programs/enrollments';
import { USUAL_WEEKDAYS } from '@fourte/rules/programs/schedule';
import { byWhenDone } from '@fourte/rules/workouts/activity';
import fc from 'fast-check';
import { USUAL_ANSWERS } from './client.js';
import { logOf } from './records.js';

const ROLLS = 4000;

/**
 * A seeded member for simulations, without a server. She uses one of two devices at a time, and they
 * hear of each other's records only at `sync()`, where the last write wins. Set her `today` first.
 */
export function createTwoDeviceMember(seed, { programs, classesById }) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: ROLLS });
  const roll = (sides) => rolls.pop() % sides;
  const choose = (options) => options[roll(options.length)];
  const devices = [new Map(), new Map()];
  const list = (kind) => [...devices[0].values()].filter((record) => record.kind === kind);
  let edits = 0;
  const now = () => Date.parse(`${member.today}T08:00Z`) + 10 * (edits += 1);
  const daysPerWeek = 2 + roll(4);

  const member = {
    roll,
    choose,
    answers: {
      ...USUAL_ANSWERS,
      level: choose(LEVEL_ORDER),
      equipment: choose([[], ['bands'], ['dumbbells'], ['bands', 'dumbbells']]),
      usualMinutes: choose([null, 15, 20, 30]),
      daysPerWeek,
      weekdays: USUAL_WEEKDAYS[daysPerWeek].map((weekday) => weekday + (seed % 2)),
    },

    save(kind, fields) {
      const record = {
        updatedAt: new Date(now()).toISOString(),
        id: `${kind}-${edits}`,
        kind,
        ...fields,
      };
      devices[0].set(record.id, record);
    },

    log: (fields) =>
      member.save(
        'workoutLog',
        logOf({
          classId: null,
          title: 'Workout',
          day: member.today,
          startedAt: new Date(now()).toISOString(),
          ...fields,
        }),
      ),

    join(program) {
      const known = enrollmentIn(program, member.look().enrollments);
      const enrollment =
        known?.state === 'paused' ? known : { id: `enrollment-${edits}`, programId: program.id };
      member.save(
        'enrollment',
        startedEnrollment(enrollment, {
          enrollments: list('enrollment'),
          now: now(),
          today: member.today,
        }),
      );
    },

    /** What her device shows. */
    look() {
      const { today, answers } = member;
      const logs = list('workoutLog').sort(byWhenDone);
      const profile = {
        ...answers,
        today,
        ...circumstancesOf(answers, { breaks: list('break'), today }),
      };
      const enrollments = followEnrollments({
        enrollments: list('enrollment'),
        programs,
        logs,
        today,
      });
      const known = { profile, classesById, logs, movedWorkouts: list('movedWorkout') };
      return { ...known, enrollments, ...agendaOf(enrollments, known) };
    },

    switchDevice() {
      devices.reverse();
      return member;
    },

    sync() {
      for (const [from, to] of [devices, [...devices].reverse()]) {
        for (const [id, record] of from) {
          if (!(to.get(id)?.updatedAt > record.updatedAt)) to.set(id, record);
        }
      }
    },
  };
  return member;
}
