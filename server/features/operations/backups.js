import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { connect } from '../../db/connection.js';
import { itemOf } from '../../services/mediaLinks.js';
import { SetupError } from '../../settings.js';
import { isTombstoneFile } from '../account/tombstoneFiles.js';
import { listMediaInUse } from '../content/storedMedia.js';
import {
  backupAt,
  filesNeededBy,
  isFinished,
  listBackups,
  mediaIn,
  pruneBackups,
  readManifest,
  writeManifest,
} from './backupFolder.js';

/** Runs pg_dump or pg_restore. The password goes by the environment, since anyone can read a command line. */
async function runClient(program, databaseUrl, options) {
  const url = new URL(databaseUrl);
  const env = url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {};
  url.password = '';
  await execa(program, [`--dbname=${url}`, '--no-password', ...options], { env }).catch(
    ({ code, stderr }) => {
      throw new SetupError(
        code === 'ENOENT'
          ? `${program} wasn’t found. Install PostgreSQL’s client programs.`
          : stderr || `${program} was stopped.`,
      );
    },
  );
}

// A member may delete her photo at any moment.
const detailsOf = (file) => statSync(file, { throwIfNoEntry: false });

async function listFiles(folder, prefix = '') {
  const keys = [];
  for (const name of await readdir(path.join(folder, prefix))) {
    if (name.endsWith('.part')) continue;
    const isFolder = detailsOf(path.join(folder, prefix, name))?.isDirectory();
    keys.push(isFolder ? await listFiles(folder, `${prefix}${name}/`) : prefix + name);
  }
  return keys.flat();
}

/** Copies the files that `target` lacks, and resolves to their count. A stored file never changes, so its size tells. */
async function copyNewFiles(keys, source, target) {
  let copied = 0;
  for (const key of keys) {
    const [from, to] = [source, target].map((folder) => path.join(folder, key));
    const [size, copysSize] = [from, to].map((file) => detailsOf(file)?.size);
    const isLost = size === undefined || (size === 0 && copysSize > 0);
    if (isLost || size === copysSize) continue;
    await mkdir(path.dirname(to), { recursive: true });
    await copyFile(from, to);
    copied += 1;
  }
  return copied;
}

/** The server's media files, and those of `backedUp` that it has lost while its database still names them. */
async function listNeededFiles(context, backedUp) {
  const photos = await context.db.Photo.findAll({ attributes: ['key'], raw: true });
  const named = new Set(
    [...(await listMediaInUse(context)), ...photos].map(({ key }) => itemOf(key)),
  );
  const present = await listFiles(context.media.root);
  return [...new Set([...present, ...[...backedUp].filter((key) => named.has(itemOf(key)))])];
}

/**
 * Adds a dump of the database, and any new media files, to a backup folder, and then prunes the folder.
 * The server can keep running.
 */
export async function backUp(context, folder) {
  const { db, settings, media } = context;
  if (!path.relative(media.root, mediaIn(folder)).startsWith('..')) {
    throw new SetupError(
      'That would put the backup in MEDIA_DIR itself. Choose another folder, best on another disk.',
    );
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const backedUp = await filesNeededBy(await listBackups(folder));
  if (backedUp.size === 0 && existsSync(mediaIn(folder))) {
    throw new SetupError(`${mediaIn(folder)} wasn’t made by a backup. Choose another folder.`);
  }
  const time = context.now();
  const backup = backupAt(folder, time);
  const draft = `${backup.dump}.part`;
  // The dump comes first, so that every file that it names is there to copy. It is named last, so that
  // a backup that was cut short is never restored.
  try {
    await runClient('pg_dump', settings.databaseUrl, ['--format=custom', `--file=${draft}`]);
    const files = await listNeededFiles(context, backedUp);
    const accountsEver = (await db.Tombstone.count()) + (await db.Member.count());
    await writeManifest(backup, { accountsEver, files });
    const newFiles = await copyNewFiles(files, media.root, mediaIn(folder));
    await rename(draft, backup.dump);
    return { dump: backup.dump, newFiles, ...(await pruneBackups(folder, time)) };
  } finally {
    await rm(draft, { force: true });
  }
}

async function requireEmptyDatabase(databaseUrl) {
  const sequelize = await connect(databaseUrl);
  const tables = await sequelize
    .getQueryInterface()
    .showAllTables()
    .finally(() => sequelize.close());
  if (tables.includes('migrations')) {
    throw new SetupError(
      'This database already holds Fourte’s tables. Set DATABASE_URL to a new one, and restore before you start the server or run another command.',
    );
  }
}

/** Fills an empty database and the media folder from one dump, or from a backup folder's newest. */
export async function restoreBackup({ settings, media }, place) {
  const isDump = place.endsWith('.dump');
  const folder = isDump ? path.dirname(place) : place;
  const backup = (await listBackups(folder))
    .filter(isFinished)
    .findLast(({ dump }) => !isDump || dump === place);
  if (!backup) throw new SetupError(`There is no backup at ${place}.`);

  await requireEmptyDatabase(settings.databaseUrl);
  const stored = await listFiles(mediaIn(folder));
  const needed = (await readManifest(backup))?.files ?? stored;
  const keys = [...needed, ...stored.filter(isTombstoneFile)];
  const newFiles = await copyNewFiles(keys, mediaIn(folder), media.root);
  await runClient('pg_restore', settings.databaseUrl, [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    backup.dump,
  ]);
  return { dump: backup.dump, newFiles };
}
