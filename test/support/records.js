import { randomUUID } from 'node:crypto';
import { localDay } from '@fourte/rules/basics/days';
import { SYNC_BATCH_SIZE } from '@fourte/rules/sync';

/** One change for `POST /sync`. */
export function changeOf(kind, data, more) {
  return {
    kind,
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    data,
    ...more,
  };
}

export function logOf({ day = localDay(Date.now()), ...fields } = {}) {
  return {
    classId: 'squat-school',
    day,
    startedAt: `${day}T09:00:00.000Z`,
    minutes: 20,
    rpe: 6,
    loads: [],
    ...fields,
  };
}

export function enrollmentOf(programId, day) {
  return {
    programId,
    startDate: day,
    starts: [{ at: new Date(`${day}T00:00`).toISOString(), day }],
    state: 'active',
  };
}

/** Stores records of one kind for a member, as another device of hers would. */
export async function storeRecords(member, kind, records) {
  const changes = records.map((data) => changeOf(kind, data));
  for (let start = 0; start < changes.length; start += SYNC_BATCH_SIZE) {
    const { rejected } = await member.ask('POST /sync', {
      changes: changes.slice(start, start + SYNC_BATCH_SIZE),
    });
    if (rejected.length > 0) {
      throw new Error(`The server rejected a ${kind}: ${rejected[0].message}`);
    }
  }
  return changes.map(({ id }) => id);
}

/** The data of her records of one kind that the server holds, from its first page. */
export async function storedRecords(member, kind) {
  const { changes } = await member.ask('POST /sync', {});
  return changes
    .filter((change) => change.kind === kind && !change.deleted)
    .map(({ data }) => data);
}
