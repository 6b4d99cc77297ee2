import { digest } from './secrets.js';

// A tombstone is the hash of an id. It can tell that an id was ended for good, and nothing else about it.

export const addTombstones = (db, ids, transaction) =>
  db.Tombstone.bulkCreate(
    ids.map((id) => ({ hash: digest(id) })),
    { ignoreDuplicates: true, transaction },
  );

/** Those of `ids` that have a tombstone. */
export async function withTombstones(db, ids) {
  const found = await db.Tombstone.findAll({ where: { hash: ids.map(digest) }, raw: true });
  return ids.filter((id) => found.some(({ hash }) => hash === digest(id)));
}
