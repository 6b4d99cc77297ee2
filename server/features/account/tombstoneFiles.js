// A restored database has forgotten who was deleted since its backup. So each tombstone is also an empty file
// in the media folder, which doesn't go back in time with the database.
import { existsSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';

const FOLDER = 'tombstones';

export const isTombstoneFile = (key) => key.startsWith(`${FOLDER}/`);

/** A full disk mustn't stop a deletion. `reconcileTombstones` tries again. */
export async function writeTombstoneFiles({ media, log }, hashes) {
  try {
    for (const hash of hashes) await media.save(`${FOLDER}/${hash}`, (file) => writeFile(file, ''));
  } catch (err) {
    log.error({ err }, 'A deletion isn’t yet marked in the media folder');
  }
}

export async function readTombstoneFiles({ media }) {
  const folder = await media.locate(FOLDER);
  return existsSync(folder) ? (await readdir(folder)).filter((name) => !name.includes('.')) : [];
}
