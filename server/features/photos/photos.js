import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { DAY_MS } from '@fourte/rules/basics/days';
import { Op } from 'sequelize';
import { invalid } from '../../services/refusal.js';

const NAME_IN_URL = /[\da-f-]{36}\.jpg/;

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

/** Marks her upload as used, by its link or its key, and returns the key. An upload has one use. */
export async function claimPhoto({ db }, memberId, link, transaction) {
  const [name = ''] = NAME_IN_URL.exec(link) ?? [];
  const key = `photos/${name}`;
  const [claimed] = await db.Photo.update(
    { inUse: true },
    { where: { key, memberId, inUse: false }, transaction },
  );
  if (!claimed) throw invalid({ photoUrl: 'We couldn’t find that photo. Please add it again.' });
  return key;
}

/** The file goes first, so that no file is ever left without a row to find it by. */
export async function discardPhoto({ db, media }, key) {
  await media.remove(key);
  await db.Photo.destroy({ where: { key } });
}

/** Removes the uploads that nobody used within a day. */
export async function discardAbandonedPhotos(context) {
  // Claimed first, so that no post can take one while its file goes.
  const [, abandoned] = await context.db.Photo.update(
    { inUse: true },
    {
      where: { inUse: false, createdAt: { [Op.lt]: new Date(context.now() - DAY_MS) } },
      returning: true,
    },
  );
  for (const { key } of abandoned) await discardPhoto(context, key);
}
