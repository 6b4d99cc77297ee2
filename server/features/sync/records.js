import { check } from '@fourte/rules/schemas/check';
import { uuid } from '@fourte/rules/schemas/fields';
import { changeSchema } from '@fourte/rules/schemas/sync';
import { SYNC_BATCH_SIZE, withStoredFields } from '@fourte/rules/sync';
import { col, fn, Op } from 'sequelize';

const PAGE_BYTES = 1_000_000;

const NO_ROOM = 'Your account has no room left. Delete something, or write to us.';

// A time in the future counts as now, on both sides, so that no fast clock can lock a record.
const newerOf = (column) =>
  `${column} = CASE WHEN excluded.updated_at >= LEAST(records.updated_at, $4)
    THEN excluded.${column} ELSE records.${column} END`;

// Raising her counter locks her row until the commit, so revisions appear in order and no pull skips one.
// It keeps up with the clock, so that after a backup is restored it is still ahead of every device's cursor.
// A change that loses still takes a revision, which sends the winner back to the device that lost.
const UPSERT = `
  WITH counter AS (
    UPDATE members
    SET sync_revision = GREATEST(sync_revision, extract(epoch FROM $4::timestamptz) * 1000) + $3::integer
    WHERE id = $1 RETURNING sync_revision - $3 AS base
  )
  INSERT INTO records (member_id, id, kind, revision, updated_at, deleted, data)
  SELECT $1, id, kind, base + ordinality, LEAST("updatedAt", $4), deleted, data
  FROM counter, ROWS FROM (
    json_to_recordset($2) AS (id uuid, kind text, "updatedAt" timestamptz, deleted boolean, data json)
  ) WITH ORDINALITY
  ON CONFLICT (member_id, id) DO UPDATE
  SET revision = excluded.revision, ${['kind', 'updated_at', 'deleted', 'data'].map(newerOf).join(', ')}`;

async function readStored({ Record }, memberId, ids) {
  const rows = await Record.findAll({
    where: { memberId, id: ids.filter(Boolean), deleted: false },
    attributes: ['id', 'kind', 'data'],
    raw: true,
  });
  return new Map(rows.map((row) => [row.id, row]));
}

/** As `check`, after completing the change from the `stored` version of its record; see `withStoredFields`. */
function checkChange(change, stored, isFull) {
  const isEdit = stored && stored.kind === change.kind && change.data?.constructor === Object;
  const completed = isEdit
    ? { ...change, data: withStoredFields(change.data, stored.data) }
    : change;
  const checked = check(changeSchema, completed);
  const makesRoom = stored && checked.value?.deleted;
  return isFull && !makesRoom ? { problems: [{ message: NO_ROOM }] } : checked;
}

/** Stores the valid changes, the last write winning for each record, and returns the rejected ones. */
export async function pushChanges({ db, now }, memberId, changes, { isFull = false } = {}) {
  if (changes.length === 0) return [];
  const ids = changes.map((change) => check(uuid, change?.id).value);
  const storedById = await readStored(db, memberId, ids);
  const latest = new Map();
  const rejected = [];
  for (const [index, change] of changes.entries()) {
    const { value: valid, problems } = checkChange(change, storedById.get(ids[index]), isFull);
    if (problems) {
      rejected.push({
        id: typeof change?.id === 'string' ? change.id : null,
        message: problems[0].message,
      });
    } else if (!(latest.get(valid.id)?.updatedAt > valid.updatedAt)) latest.set(valid.id, valid);
  }
  if (latest.size > 0) {
    await db.query(UPSERT, [
      memberId,
      JSON.stringify([...latest.values()]),
      latest.size,
      new Date(now()),
    ]);
  }
  return rejected;
}

/** How many of the rows that `query` finds fit in a page. */
async function countFitting({ Record }, query) {
  const sizes = await Record.findAll({
    ...query,
    attributes: [[fn('record_bytes', col('data')), 'bytes']],
    limit: SYNC_BATCH_SIZE,
  });
  let room = PAGE_BYTES;
  const firstOver = sizes.findIndex(({ bytes }) => (room -= bytes) < 0);
  return firstOver < 0 ? SYNC_BATCH_SIZE : Math.max(1, firstOver);
}

/** A page of what changed after `cursor`. */
export async function pullChanges({ db }, memberId, cursor, { storedBytes }) {
  const query = {
    where: { memberId, revision: { [Op.gt]: cursor } },
    order: ['revision'],
    raw: true,
  };
  const size = storedBytes > PAGE_BYTES ? await countFitting(db, query) : SYNC_BATCH_SIZE;
  const rows = await db.Record.findAll({
    ...query,
    attributes: { exclude: ['memberId'] },
    limit: size + 1,
  });
  const page = rows.slice(0, size);
  return {
    changes: page.map(({ kind, id, updatedAt, deleted, data }) => ({
      kind,
      id,
      updatedAt: updatedAt.toISOString(),
      deleted,
      data,
    })),
    cursor: page.at(-1)?.revision ?? cursor,
    hasMore: rows.length > page.length,
  };
}
