import { digest } from '../../services/secrets.js';
import { addTombstones } from '../../services/tombstones.js';
import { announceGone, partnersOf } from '../messages/conversations.js';
import { forgetPhotos, removeDiscardedFiles } from '../photos/photos.js';
import { readTombstoneFiles, writeTombstoneFiles } from './tombstoneFiles.js';

const MOST_ATTEMPTS = 25;
const LOCK_CONFLICTS = ['55P03', '40P01'];

/**
 * Deleting takes her row first and then every other of hers, while a message or a comment takes them
 * the other way round. So it lets go and starts again, well before PostgreSQL would end one of the two.
 */
async function givingWay(db, work, attempt = 1) {
  try {
    return await db.transaction(async (transaction) => {
      await db.query(`SET LOCAL lock_timeout = '200ms'`, [], transaction);
      return work(transaction);
    });
  } catch (error) {
    if (!LOCK_CONFLICTS.includes(error.parent?.code) || attempt === MOST_ATTEMPTS) throw error;
    return givingWay(db, work, attempt + 1);
  }
}

/**
 * Every table of hers cascades from her member row. Only her files need removing by name.
 * Her id's tombstone lets her devices learn of it, and a revoked purchase's keeps that revoked.
 */
export async function deleteAccount(context, memberId) {
  const { db, signals } = context;
  const partnerIds = await partnersOf(context, memberId);
  const [photoKeys, endedIds] = await givingWay(db, async (transaction) => {
    // The lock holds back an upload that is under way, so that no photo slips past the list.
    await db.Member.findByPk(memberId, { attributes: ['id'], lock: true, transaction });
    const keys = await forgetPhotos(context, { memberId }, transaction);
    const revoked = await db.Purchase.findAll({ where: { memberId, revoked: true }, transaction });
    const ids = [memberId, ...revoked.map(({ id }) => id)];
    await addTombstones(db, ids, transaction);
    await db.Member.destroy({ where: { id: memberId }, transaction });
    return [keys, ids];
  });
  await Promise.all([
    signals.send('sessionsEnded', { memberId }),
    announceGone(context, partnerIds),
    removeDiscardedFiles(context, photoKeys),
    writeTombstoneFiles(context, endedIds.map(digest)),
  ]);
}

/**
 * Gives the database and the media folder each other's tombstones, and deletes again any account that a restore
 * has brought back. Resolves to the number of those.
 */
export async function reconcileTombstones(context) {
  const { db } = context;
  const filed = new Set(await readTombstoneFiles(context));
  const stored = new Set((await db.Tombstone.findAll({ raw: true })).map(({ hash }) => hash));
  await writeTombstoneFiles(
    context,
    [...stored].filter((hash) => !filed.has(hash)),
  );

  const forgotten = [...filed].filter((hash) => !stored.has(hash)).map((hash) => ({ hash }));
  if (forgotten.length === 0) return 0;
  const members = await db.Member.findAll({ attributes: ['id'], raw: true });
  const returned = members.filter(({ id }) => filed.has(digest(id)));
  for (const { id } of returned) await deleteAccount(context, id);
  await db.Tombstone.bulkCreate(forgotten, { ignoreDuplicates: true });
  return returned.length;
}
