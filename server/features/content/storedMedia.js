import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Op } from 'sequelize';
import { itemOf, linkExpiry } from '../../services/mediaLinks.js';
import { SetupError } from '../../settings.js';
import { CONTENT_KINDS } from './kinds.js';

const MEDIA_LOCK = 4_181;

/** Every `{kind, id, field, key}` by which a stored record names a file. Withdrawn ones keep theirs. */
export async function listMediaInUse({ db }) {
  const uses = [];
  for (const [kind, { model, mediaFields = {} }] of Object.entries(CONTENT_KINDS)) {
    const fields = Object.keys(mediaFields);
    if (fields.length === 0) continue;
    const options = { attributes: ['id', ...fields], order: ['id'], paranoid: false, raw: true };
    for (const row of await db[model].findAll(options)) {
      uses.push(...fields.map((field) => ({ kind, id: row.id, field, key: row[field] })));
    }
  }
  return uses.filter(({ key }) => key);
}

/** Keeps files that are being replaced for as long as a member may hold a link to them. */
export function keepWhileLinked({ db, now }, keys, transaction) {
  const keepUntil = new Date(linkExpiry(now()));
  return db.MediaFile.update({ keepUntil }, { where: { key: keys }, transaction });
}

/** Removes the imported files that nothing needs any more, and the drafts that a killed import left. */
async function removeUnusedFiles(context) {
  const { db, media, now } = context;
  const rows = await db.MediaFile.findAll({ attributes: ['key', 'keepUntil'], raw: true });
  const itemsOf = (list) => new Set(list.map(({ key }) => itemOf(key)));
  const listed = itemsOf(rows);
  const needed = itemsOf([
    ...(await listMediaInUse(context)),
    ...rows.filter(({ keepUntil }) => keepUntil > now()),
  ]);
  for (const folderName of new Set([...listed].map(path.posix.dirname))) {
    const folder = await media.locate(folderName);
    for (const name of existsSync(folder) ? await readdir(folder) : []) {
      const item = `${folderName}/${name}`;
      const isOurs = listed.has(item.replace(/\.[^.]+\.part$/, ''));
      if (isOurs && !needed.has(item)) await media.remove(item);
    }
  }
  const where = { key: rows.map(({ key }) => key).filter((key) => !needed.has(itemOf(key))) };
  await db.Video.destroy({ where });
  await db.MediaFile.destroy({ where });
}

/** Runs `work(isFree)`. While it is free, nothing else stores or removes the content's files. */
function withMediaLock({ db }, work) {
  return db.transaction(async (transaction) => {
    // Converting takes hours, and some hosts end a transaction that looks idle.
    const [{ isFree }] = await db.query(
      `SELECT pg_try_advisory_xact_lock($1) AS "isFree",
              set_config('idle_in_transaction_session_timeout', '0', true)`,
      [MEDIA_LOCK],
      transaction,
    );
    return work(isFree);
  });
}

/** Runs `work` and then cleans up, alone: a cleanup would take the files that another had just stored. */
export const changeMedia = (context, work) =>
  withMediaLock(context, (isFree) => {
    if (!isFree) {
      throw new SetupError('Another import or conversion is running. Try again after it.');
    }
    return work().finally(() => removeUnusedFiles(context));
  });

/** Removes replaced files once their links have expired, without waiting for the next import. */
export async function removeExpiredFiles(context) {
  const { db, now } = context;
  const where = { keepUntil: { [Op.lte]: new Date(now()) } };
  if ((await db.MediaFile.count({ where })) === 0) return;
  await withMediaLock(context, async (isFree) => {
    if (!isFree) return;
    await db.MediaFile.update({ keepUntil: null }, { where });
    await removeUnusedFiles(context);
  });
}
