import { CONTENT_KINDS } from './kinds.js';

/** The fields that a new record of a kind must have. */
export const requiredFieldsOf = (kind) =>
  Object.entries(CONTENT_KINDS[kind].schema.entries)
    .filter(([, { type }]) => type !== 'nullish' && type !== 'optional')
    .map(([field]) => field);

export const idOf = (record) =>
  typeof record?.id === 'string' ? record.id.trim().toLowerCase() : undefined;

// The instructor's record has an id without giving one.
const storedIdOf = ({ kind, record }) =>
  record ? (idOf(record) ?? CONTENT_KINDS[kind].schema.entries.id.default) : undefined;

/** A row as the record that would be imported to make it, with keys in place of file names. */
function toRecord(schema, row) {
  const valueOf = (field) => (row[field] instanceof Date ? row[field].toISOString() : row[field]);
  return Object.fromEntries(Object.keys(schema.entries).map((field) => [field, valueOf(field)]));
}

async function readStored(db, kind, entries) {
  const { model, schema, fromRow = (row) => row } = CONTENT_KINDS[kind];
  const where = { id: entries.flatMap((entry) => storedIdOf(entry) ?? []) };
  const rows = await db[model].unscoped().findAll({ where, paranoid: false, raw: true });
  return new Map(
    rows.map((row) => [
      row.id,
      { stored: toRecord(schema, fromRow(row)), isWithdrawn: Boolean(row.withdrawnAt) },
    ]),
  );
}

/**
 * Gives each entry the `stored` record of its id, if there is one, and keeps what was `given`.
 * A whole record from JSON replaces the stored one. A part of one, or a row of a sheet, changes only the
 * fields that it gives.
 */
export async function withStoredRecords({ db }, entries) {
  const files = await db.MediaFile.findAll({ attributes: ['key', 'seconds'], raw: true });
  const lengths = new Map(files.map(({ key, seconds }) => [key, seconds]));
  const completed = [];
  for (const kind of new Set(entries.map((entry) => entry.kind))) {
    const own = entries.filter((entry) => entry.kind === kind);
    const storedById = await readStored(db, kind, own);
    const required = requiredFieldsOf(kind);
    for (const entry of own) {
      const given = entry.record;
      const { stored, isWithdrawn } = storedById.get(storedIdOf(entry)) ?? {};
      const isPart =
        stored && (entry.isRow || required.some((field) => given[field] === undefined));
      const record = isPart ? { ...stored, ...given } : given;
      completed.push({
        ...entry,
        given,
        stored,
        isWithdrawn,
        record,
        lengthSec: lengths.get(stored?.video),
      });
    }
  }
  return completed;
}
