import { statSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { connect } from '../../db/connection.js';
import { SetupError } from '../../settings.js';

// A backup folder holds one dated dump for each run, and one copy of the media that they share.
// Nothing in it is ever removed, so a backup of a broken server can't spoil an earlier one.
const DUMP_NAME = /^fourte-.*\.dump$/;
const MEDIA = 'media';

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

/** Copies the files that `target` lacks, and resolves to their count. A stored file never changes, so its size tells. */
async function copyNewFiles(source, target) {
  const sizeOf = (file) => statSync(file, { throwIfNoEntry: false })?.size;
  await mkdir(target, { recursive: true });
  let copied = 0;
  for (const item of await readdir(source, { withFileTypes: true })) {
    const [from, to] = [source, target].map((folder) => path.join(folder, item.name));
    // A member may have deleted her photo since the folder was listed.
    if (item.name.endsWith('.part') || sizeOf(from) === undefined) continue;
    if (statSync(from).isDirectory()) {
      copied += await copyNewFiles(from, to);
    } else if (sizeOf(from) !== sizeOf(to)) {
      await copyFile(from, to);
      copied += 1;
    }
  }
  return copied;
}

/** Adds a dump of the database, and any new media files, to a backup folder. The server can keep running. */
export async function backUp({ settings, media, now }, folder) {
  if (!path.relative(media.root, path.join(folder, MEDIA)).startsWith('..')) {
    throw new SetupError(
      'That would put the backup in MEDIA_DIR itself. Choose another folder, best on another disk.',
    );
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const dump = path.join(
    folder,
    `fourte-${new Date(now()).toISOString().replace(/[:.]/g, '-')}.dump`,
  );
  // The dump comes first, so that every file that it names is there to copy. It is named last, so that
  // a backup that was cut short is never restored.
  try {
    await runClient('pg_dump', settings.databaseUrl, ['--format=custom', `--file=${dump}.part`]);
    const newFiles = await copyNewFiles(media.root, path.join(folder, MEDIA));
    await rename(`${dump}.part`, dump);
    return { dump, newFiles };
  } finally {
    await rm(`${dump}.part`, { force: true });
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
  const isDump = DUMP_NAME.test(path.basename(place));
  const folder = isDump ? path.dirname(place) : place;
  const dump = (await readdir(folder))
    .filter((name) => DUMP_NAME.test(name))
    .map((name) => path.join(folder, name))
    .sort()
    .findLast((file) => !isDump || file === place);
  if (!dump) throw new SetupError(`There is no backup at ${place}.`);

  await requireEmptyDatabase(settings.databaseUrl);
  const newFiles = await copyNewFiles(path.join(folder, MEDIA), media.root);
  await runClient('pg_restore', settings.databaseUrl, [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    dump,
  ]);
  return { dump, newFiles };
}
