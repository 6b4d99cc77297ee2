import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { CONTENT_KINDS } from './kinds.js';
import { MEDIA_FORMATS, readInChunks, writeConverted } from './mediaFormats.js';

// The media_files table lists every file that an import has begun to store, by its source's stamp.
// So an unchanged source is never read twice, and nothing but this database's own files is removed.

/** A source file's `seconds` and, if it was imported before, its `key`; or else its `fault`. */
export async function examineFile(known, file, format) {
  const { inspect, wanted } = MEDIA_FORMATS[format];
  const { size, mtimeMs, ctimeMs } = await stat(file);
  const stamp = [format, size, mtimeMs, ctimeMs, file].join(' ');
  try {
    const { key, seconds } = known.get(stamp) ?? (await inspect(file));
    return { file, format, stamp, key, seconds };
  } catch (error) {
    return { fault: `isn’t ${wanted} (${error.message.split('\n')[0]}).` };
  }
}

export async function readKnownFiles({ db }) {
  const rows = await db.MediaFile.findAll({ raw: true });
  return new Map(rows.map((row) => [row.stamp, row]));
}

// A key comes from the content, so that links can be cached for ever.
async function register(db, { file, format, stamp, seconds }, signal) {
  const hash = createHash('sha256');
  for await (const chunk of readInChunks(file, signal)) hash.update(chunk);
  const key = `${format}/${hash.digest('hex').slice(0, 32)}.${MEDIA_FORMATS[format].extension}`;
  await db.MediaFile.create({ stamp, key, seconds }, { returning: false });
  return key;
}

/** Puts an examined file in the media folder, unless it is there already. */
export async function storeFile({ db, media }, examined, signal) {
  const key = examined.key ?? (await register(db, examined, signal));
  const isNew = !existsSync(await media.locate(key));
  if (isNew) await media.save(key, (draft) => writeConverted(examined, draft, signal));
  return { key, isNew };
}

async function keysInUse(db) {
  const keys = [];
  for (const { model, mediaFields } of Object.values(CONTENT_KINDS)) {
    if (!mediaFields) continue;
    const rows = await db[model].findAll({ attributes: Object.keys(mediaFields), raw: true });
    keys.push(rows.flatMap(Object.values));
  }
  return new Set(keys.flat());
}

/** Removes the imported files that no record names, and the drafts that a killed import left. */
export async function removeUnusedFiles({ db, media }) {
  const used = await keysInUse(db);
  const rows = await db.MediaFile.findAll({ attributes: ['key'], raw: true });
  const listed = new Set(rows.map(({ key }) => key));
  for (const format of Object.keys(MEDIA_FORMATS)) {
    const folder = await media.locate(format);
    for (const name of existsSync(folder) ? await readdir(folder) : []) {
      const key = `${format}/${name}`;
      const isOurs = listed.has(key.replace(/\.[^.]+\.part$/, ''));
      if (isOurs && !used.has(key)) await media.remove(key);
    }
  }
  await db.MediaFile.destroy({ where: { key: [...listed].filter((key) => !used.has(key)) } });
}
