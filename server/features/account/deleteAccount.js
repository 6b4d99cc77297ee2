import { addTombstones } from '../../services/tombstones.js';

/**
 * Every table of hers cascades from her member row. Only her files need removing by name.
 * Her id's tombstone lets her devices learn of it, and a revoked purchase's keeps that revoked.
 */
export async function deleteAccount({ db, log, media, signals }, memberId) {
  const photos = await db.transaction(async (transaction) => {
    // The lock holds back an upload that is under way, so that no photo slips past the list.
    await db.Member.findByPk(memberId, { attributes: ['id'], lock: true, transaction });
    const uploaded = await db.Photo.findAll({ where: { memberId }, raw: true, transaction });
    const revoked = await db.Purchase.findAll({ where: { memberId, revoked: true }, transaction });
    await addTombstones(db, [memberId, ...revoked.map(({ id }) => id)], transaction);
    await db.Member.destroy({ where: { id: memberId }, transaction });
    return uploaded;
  });

  // Her account is gone by now, so a file that won't go is for the operator to see to.
  const removeFile = ({ key }) =>
    media.remove(key).catch((err) => log.error({ err, key }, 'A deleted member’s photo remains'));
  await Promise.all([signals.send('sessionsEnded', { memberId }), ...photos.map(removeFile)]);
}
