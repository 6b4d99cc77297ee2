// Each backup is a dated dump and a manifest, which lists the media files that the dump needs.
// The backups in a folder share one copy of each file.
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, rmdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BACKUP_DAYS } from '@fourte/rules/accounts';
import { DAY_MS } from '@fourte/rules/basics/days';
import { createMediaFolder } from '../../services/mediaFolder.js';

const OUR_FILE = /^(fourte-\d{4}-\d\d-\d\dT\d\d-\d\d-\d\d-\d{3}Z)\.(dump|json)(\.part)?$/;

export const mediaIn = (folder) => path.resolve(folder, 'media');

const backupNamed = (folder, name) => ({
  dump: path.join(folder, `${name}.dump`),
  manifest: path.join(folder, `${name}.json`),
});

export const backupAt = (folder, time) =>
  backupNamed(folder, `fourte-${new Date(time).toISOString().replace(/[:.]/g, '-')}`);

/** Oldest first. One that was cut short has no dump. */
export async function listBackups(folder) {
  const names = (await readdir(folder)).flatMap((file) => OUR_FILE.exec(file)?.[1] ?? []);
  return [...new Set(names)].sort().map((name) => backupNamed(folder, name));
}

export const isFinished = ({ dump }) => existsSync(dump);

/** @param contents - `{files, accountsEver}`: the media's keys, and a count that a sound database never lowers. */
export async function writeManifest({ manifest }, contents) {
  await writeFile(`${manifest}.part`, JSON.stringify(contents), { flush: true });
  await rename(`${manifest}.part`, manifest);
}

export const readManifest = async ({ manifest }) =>
  existsSync(manifest) ? JSON.parse(await readFile(manifest)) : null;

export async function filesNeededBy(backups) {
  const keys = new Set();
  for (const backup of backups) (await readManifest(backup))?.files.forEach((key) => keys.add(key));
  return keys;
}

async function removeMediaFile(folder, key) {
  const file = await createMediaFolder(mediaIn(folder)).locate(key);
  await rm(file, { force: true });
  for (let parent = path.dirname(file); parent !== mediaIn(folder); parent = path.dirname(parent)) {
    await rmdir(parent).catch((error) => {
      if (!['ENOTEMPTY', 'ENOENT'].includes(error.code)) throw error;
    });
  }
}

/**
 * Removes the backups that are over `BACKUP_DAYS` older than the one just made at `time`, and the files that only
 * they needed. That one may be of a broken database, so the one before it always stays, and so does any that
 * knew of more accounts. Resolves to `{removedCount, spared}`, the latter being the dumps that knew of more.
 */
export async function pruneBackups(folder, time) {
  const backups = await listBackups(folder);
  const { accountsEver } = await readManifest(backupAt(folder, time));
  const newest = backups.filter(isFinished).slice(-2);
  const oldestKept = backupAt(folder, time - BACKUP_DAYS * DAY_MS);
  const expired = [];
  const spared = [];
  for (const backup of backups) {
    if (backup.dump >= oldestKept.dump || newest.includes(backup)) continue;
    const knewMore = (await readManifest(backup))?.accountsEver > accountsEver;
    if (knewMore && isFinished(backup)) spared.push(backup.dump);
    else expired.push(backup);
  }

  // In this order, a run that is cut short leaves no dump without its files, and no file that isn't listed.
  const needed = await filesNeededBy(backups.filter((backup) => !expired.includes(backup)));
  const remove = (file) =>
    Promise.all([file, `${file}.part`].map((name) => rm(name, { force: true })));
  for (const { dump } of expired) await remove(dump);
  for (const key of await filesNeededBy(expired)) {
    if (!needed.has(key)) await removeMediaFile(folder, key);
  }
  for (const { manifest } of expired) await remove(manifest);
  return { removedCount: expired.length, spared };
}
