import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { DAY_MS } from '@fourte/rules/basics/days';
import { Op } from 'sequelize';
import { invalid } from '../../services/refusal.js';

const NAME_IN_URL = /[\da-f-]{36}\.jpg/;

/** A post or an avatar takes one, so more than this were picked and then dropped. */
const MOST_UNUSED_UPLOADS = 20;

/** Stores what `encodePhoto` made as an upload of hers that nothing uses yet, and returns its key. */
export async function storePhoto({ db, media, now }, memberId, { data, ratio }) {
  const key = `photos/${randomUUID()}.jpg`;
  await media.save(key, (file) => writeFile(file, data));
  try {
    await db.Photo.create({ key, memberId, ratio, createdAt: new Date(now()) });
  } catch (error) {
    await media.remove(key);
    throw error;
  }
  return key;
}

export const photoKeyOf = (link) => `photos/${NAME_IN_URL.exec(link)?.[0] ?? ''}`;

/** Marks her upload as used, by its link or its key, and returns the key. An upload has one use. */
export async function claimPhoto({ db }, memberId, link, transaction) {
  const key = photoKeyOf(link);
  const [claimed] = await db.Photo.update(
    { inUse: true },
    { where: { key, memberId, inUse: false }, transaction },
  );
  if (!claimed) throw invalid({ photoUrl: 'We couldn’t find that photo. Please add it again.' });
  return key;
}

/** Ends the photos that match `where`, and returns their keys. Their files wait for `removeDiscardedFiles`. */
export async function forgetPhotos({ db }, where, transaction) {
  const photos = await db.Photo.findAll({
    attributes: ['key'],
    where,
    lock: true,
    raw: true,
    transaction,
  });
  const keys = photos.map(({ key }) => key);
  await db.DiscardedFile.bulkCreate(photos, { transaction });
  await db.Photo.destroy({ where: { key: keys }, transaction });
  return keys;
}

/** A file that won't go stays listed, and `discardAbandonedPhotos` tries it again. */
export async function removeDiscardedFiles({ db, log, media }, keys) {
  for (const key of keys) {
    await media.remove(key).then(
      () => db.DiscardedFile.destroy({ where: { key } }),
      (err) => log.error({ err, key }, 'A deleted photo’s file remains'),
    );
  }
}

export async function discardPhotos(context, where) {
  const keys = await context.db.transaction((transaction) =>
    forgetPhotos(context, where, transaction),
  );
  await removeDiscardedFiles(context, keys);
}

export async function discardSurplusUploads(context, memberId) {
  const surplus = await context.db.Photo.findAll({
    where: { memberId, inUse: false },
    order: [['createdAt', 'DESC']],
    offset: MOST_UNUSED_UPLOADS,
  });
  if (surplus.length === 0) return;
  await discardPhotos(context, { key: surplus.map(({ key }) => key), inUse: false });
}

/** Removes the uploads that nobody used within a day, and any file that wouldn't go before. */
export async function discardAbandonedPhotos(context) {
  const { db, now } = context;
  await discardPhotos(context, { inUse: false, createdAt: { [Op.lt]: new Date(now() - DAY_MS) } });
  const remaining = await db.DiscardedFile.findAll({ raw: true });
  await removeDiscardedFiles(
    context,
    remaining.map(({ key }) => key),
  );
}
