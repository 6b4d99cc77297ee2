import { invalid } from './refusal.js';

const PAST_THE_NEWEST = String(Number.MAX_SAFE_INTEGER);

/**
 * One page of a list, newest first, as `{items, nextCursor}`.
 *
 * @param list.sql - A SELECT with a `position` column that grows over time.
 * @param [list.cursor] - The `nextCursor` of the page before.
 * @param [list.present] - Turns a row into an item.
 */
export async function readPage(db, { sql, bind, cursor, size, present = (row) => row }) {
  const before = cursor || PAST_THE_NEWEST;
  if (!/^\d{1,16}$/.test(before)) throw invalid({ cursor: 'We couldn’t find that page.' });
  const rows = await db.query(
    `SELECT * FROM (${sql}) list WHERE position < $${bind.length + 1}::bigint
     ORDER BY position DESC LIMIT ${size + 1}`,
    [...bind, before],
  );
  return {
    items: rows.slice(0, size).map(present),
    nextCursor: rows.length > size ? String(rows[size - 1].position) : null,
  };
}
