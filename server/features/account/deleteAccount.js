import { addTombstones } from '../../services/tombstones.js';
import { announceGone, partnersOf } from '../messages/conversations.js';
import { forgetPhotos, removeDiscardedFiles } from '../photos/photos.js';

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
  const photoKeys = await givingWay(db, async (transaction) => {
    // The lock holds back an upload that is under way, so that no photo slips past the list.
    await db.Member.findByPk(memberId, { attributes: ['id'], lock: true, transaction });
    const keys = await forgetPhotos(context, { memberId }, transaction);
    const revoked = await db.Purchase.findAll({ where: { memberId, revoked: true }, transaction });
    await addTombstones(db, [memberId, ...revoked.map(({ id }) => id)], transaction);
    await db.Member.destroy({ where: { id: memberId }, transaction });
    return keys;
  });
  await Promise.all([
    signals.send('sessionsEnded', { memberId }),
    announceGone(context, partnerIds),
    removeDiscardedFiles(context, photoKeys),
  ]);
}
