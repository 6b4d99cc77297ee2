import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { MEASURES } from '@fourte/rules/progress/measurements';
import { ACTIVITIES } from '@fourte/rules/workouts/logAnswers';
import { stringify } from 'csv-stringify/sync';
import { json } from 'sequelize';
import { readProfile } from '../profile/profiles.js';
import { eachRow } from './exportAccount.js';

// A spreadsheet would run a note that starts with "=". Quoting all text keeps one that holds ";" in its cell.
export const AS_TEXT = { escape_formulas: true, quoted_string: true, record_delimiter: 'windows' };

/** The lines of a CSV file, from `{heading: (record) => cell}`. The byte order mark tells Excel that it is UTF-8. */
async function* csvOf({ db }, { memberId, kind, sortBy }, columns) {
  yield stringify([Object.keys(columns)], { ...AS_TEXT, bom: true });
  const rows = eachRow(db.Record, {
    where: { memberId, kind, deleted: false },
    order: sortBy.map((field) => json(`data.${field}`)),
  });
  for await (const { data } of rows) {
    yield stringify([Object.values(columns).map((cellOf) => cellOf(data))], AS_TEXT);
  }
}

async function namesById(model, field) {
  const rows = await model.findAll({ attributes: ['id', field], paranoid: false, raw: true });
  return new Map(rows.map((row) => [row.id, row[field]]));
}

export async function* workoutsCsv(context, memberId) {
  const { db } = context;
  const { units } = await readProfile(context, memberId);
  // Logs from the first release hold only ids.
  const [classes, liveClasses, moves] = await Promise.all([
    namesById(db.Class, 'title'),
    namesById(db.LiveSession, 'title'),
    namesById(db.Move, 'name'),
  ]);
  const titleOf = ({ title, activity, classId, liveSessionId }) =>
    title || ACTIVITIES[activity] || liveClasses.get(liveSessionId) || classes.get(classId);
  const describeLoad = ({ exercise, name, kg, reps, seconds }) =>
    `${name ?? moves.get(exercise) ?? exercise}${kg > 0 ? ` ${WEIGHT_UNITS[units].format(kg)}` : ''} × ${seconds ? `${seconds} sec` : reps}`;

  yield* csvOf(
    context,
    { memberId, kind: 'workoutLog', sortBy: ['day', 'startedAt'] },
    {
      Date: (log) => log.day,
      Workout: (log) => titleOf(log) ?? log.classId,
      Minutes: (log) => log.minutes,
      'Effort (1-10)': (log) => log.rpe,
      Moves: (log) => log.loads.map(describeLoad).join(', '),
      'Average heart rate': (log) => log.avgHr,
      'Effort points': (log) => log.myzoneEffortPts,
      Note: (log) => log.note,
    },
  );
}

export async function* measurementsCsv(context, memberId) {
  const { units } = await readProfile(context, memberId);
  const measures = MEASURES.map(({ field, label, unitIn: { [units]: unit } }) => [
    `${label} (${unit.symbol})`,
    ({ [field]: stored }) => stored && unit.show(stored),
  ]);
  yield* csvOf(
    context,
    { memberId, kind: 'measurement', sortBy: ['date'] },
    { Date: ({ date }) => date, ...Object.fromEntries(measures) },
  );
}
