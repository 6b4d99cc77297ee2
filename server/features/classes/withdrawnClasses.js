import { Op } from 'sequelize';

/** Every withdrawn class. Its `replacementId` is a class that members can play, or null. */
export async function listWithdrawnClasses({ db }) {
  const rows = await db.Class.unscoped().findAll({
    attributes: ['id', 'title', 'publishedAt', 'withdrawnAt', 'replacementId'],
    where: { withdrawnAt: { [Op.ne]: null } },
    order: ['id'],
    paranoid: false,
    raw: true,
  });
  const byId = new Map(rows.map((row) => [row.id, row]));
  // A replacement may have been withdrawn in its turn.
  const playable = (id) => (byId.has(id) ? playable(byId.get(id).replacementId) : id);
  return rows.map(({ id, title, publishedAt, withdrawnAt }) => ({
    id,
    title,
    replacementId: playable(id),
    wasOut: publishedAt <= withdrawnAt,
  }));
}
