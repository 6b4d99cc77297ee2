import { addDays, localDay } from '@fourte/rules/basics/days';
import { roundTo } from '@fourte/rules/basics/numbers';
import { logOf, storeRecords } from './records.js';

/** Gives a member a past that ends today: about five workouts a week, and a measurement a day. */
export async function storeHistory(member, { logs, measurements }) {
  const today = localDay(Date.now());
  const moves = await member.ask('GET /moves');

  const logAt = (_, age) =>
    logOf({
      day: addDays(today, -Math.floor(age * 1.4)),
      minutes: 24 + ((age * 7) % 22),
      loads: [0, 1, 2, 3].map((slot) => ({
        exercise: moves[(4 * age + slot) % moves.length].id,
        kg: 12 - (age % 7),
        reps: 12,
      })),
    });
  const measurementAt = (_, age) => ({
    date: addDays(today, -age),
    weightKg: roundTo(64.2 + age / 250 + Math.sin(age / 60) + Math.sin(age) / 3, 1),
    waistCm: age % 90 === 0 ? 74 + age / 180 : null,
    hipCm: age % 500 === 0 ? 98 : null,
  });

  await storeRecords(member, 'workoutLog', Array.from({ length: logs }, logAt));
  await storeRecords(member, 'measurement', Array.from({ length: measurements }, measurementAt));
}
