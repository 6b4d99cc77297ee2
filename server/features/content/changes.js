import { isDeepStrictEqual } from 'node:util';
import { localDay } from '@fourte/rules/basics/days';
import { followEnrollments, isUnderWay } from '@fourte/rules/programs/enrollments';
import { Op } from 'sequelize';
import { findUsers } from './withdrawals.js';

/** What checked entries do to the stored records: `{kind, id, record, stored, fields}` for each that differs. */
export function findChanges(entries) {
  return entries.flatMap(({ kind, record, stored }) => {
    const fields = Object.keys(stored ? record : {}).filter(
      (field) => !isDeepStrictEqual(record[field], stored[field]),
    );
    return stored && fields.length === 0 ? [] : { kind, id: record.id, record, stored, fields };
  });
}

async function readRecords(db, memberId, kind) {
  const rows = await db.Record.findAll({
    attributes: ['id', 'data'],
    where: { memberId, kind, deleted: false },
    raw: true,
  });
  return rows.map(({ id, data }) => ({ id, ...data }));
}

/** Whether a program is finished isn't stored, so it is worked out from her logs, as her app does. */
async function runningProgramIds({ db, now }, memberId, programs) {
  const logs = await readRecords(db, memberId, 'workoutLog');
  const enrollments = followEnrollments({
    enrollments: await readRecords(db, memberId, 'enrollment'),
    logs: logs.sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt)),
    programs,
    today: localDay(now()),
  });
  return new Set(enrollments.filter(isUnderWay).map(({ programId }) => programId));
}

/** Those of these stored programs that members are in the middle of, as `{title, emails}`. */
export async function findRunning(context, programs) {
  const members = await context.db.Member.findAll({
    attributes: ['id', 'email'],
    include: {
      association: 'records',
      attributes: [],
      where: {
        kind: 'enrollment',
        deleted: false,
        data: { programId: { [Op.in]: programs.map(({ id }) => id) } },
      },
    },
    order: ['email'],
  });
  const running = new Map(programs.map(({ id, title }) => [id, { title, emails: [] }]));
  for (const { id, email } of members) {
    for (const programId of await runningProgramIds(context, id, programs)) {
      running.get(programId).emails.push(email);
    }
  }
  return [...running.values()].filter(({ emails }) => emails.length > 0);
}

/** The running programs that `changes` touch, in their own fields or in one of their classes. */
export async function findTouchedPrograms(context, changes) {
  const changedIds = (kind) =>
    changes.filter((change) => change.kind === kind && change.stored).map(({ id }) => id);
  return findRunning(context, [
    ...(await context.db.Program.findAll({ where: { id: changedIds('programs') }, raw: true })),
    ...(await findUsers(context, 'classes', changedIds('classes'))),
  ]);
}
