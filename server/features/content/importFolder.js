import path from 'node:path';
import pLimit from 'p-limit';
import { SetupError } from '../../settings.js';
import { importContent } from './importContent.js';
import { examineFile, readKnownFiles, removeUnusedFiles, storeFile } from './mediaFiles.js';
import { findMediaUses } from './mediaUses.js';
import { KINDS_ADVICE, readFolder } from './readFolder.js';

const IMPORT_LOCK = 4_181;
const FILES_AT_ONCE = 4;

/** Does `work` once for each file, however many records use it, and adds its result to each use. */
async function forEachFile(uses, step, { onProgress, signal }, work) {
  const idOf = ({ format, name }) => `${format} ${name}`;
  const files = new Map(uses.map((use) => [idOf(use), use]));
  const results = new Map();
  let failure;
  // A failure waits for the work under way, which would otherwise go on writing after the cleanup.
  await pLimit(FILES_AT_ONCE).map(files, async ([id, use]) => {
    if (failure || signal?.aborted) return;
    try {
      results.set(id, await work(use));
      onProgress?.({ step, done: results.size, total: files.size });
    } catch (error) {
      failure ??= error;
    }
  });
  signal?.throwIfAborted();
  if (failure) throw failure;
  return uses.map((use) => ({ ...use, ...results.get(idOf(use)) }));
}

const problemAt = ({ entry, field, name }, message) => ({
  source: entry.source,
  field,
  message: `${name} ${message}`,
});

function lengthWarning(use) {
  const { durationMin } = use.entry.record;
  const minutes = use.seconds / 60;
  return minutes && Math.abs(minutes - durationMin) > 1
    ? problemAt(use, `runs ${minutes.toFixed(1)} minutes, but durationMin is ${durationMin}.`)
    : [];
}

async function importWithFiles(context, root, options) {
  const folder = await readFolder(root);
  const { uses, problems: unpaired } = findMediaUses(folder);
  const known = await readKnownFiles(context);
  const examined = await forEachFile(uses, 'Checking', options, ({ name, format }) =>
    examineFile(known, path.join(root, name), format),
  );
  const problems = [
    ...folder.problems,
    ...unpaired,
    ...examined.filter(({ fault }) => fault).map((use) => problemAt(use, use.fault)),
  ];
  if (folder.entries.length + problems.length === 0) {
    throw new SetupError(`${root} holds no records. ${KINDS_ADVICE}`);
  }

  const newKeys = new Set();
  async function prepare(entries) {
    const stored = await forEachFile(examined, 'Storing', options, (use) =>
      storeFile(context, use, options.signal),
    );
    const records = new Map(entries.map(({ source, record }) => [source, record]));
    for (const { entry, field, key, isNew } of stored) {
      records.get(entry.source)[field] = key;
      if (isNew) newKeys.add(key);
    }
    return entries;
  }
  await importContent(context, folder.entries, { problems, prepare });
  return {
    entries: folder.entries,
    newFiles: newKeys.size,
    warnings: examined.flatMap(lengthWarning),
  };
}

/**
 * Imports a folder's records with the files that they name, all of it or none.
 *
 * @param [options.onProgress] - Gets `{step, done, total}` after each file.
 * @param [options.signal] - Stops it, and leaves nothing behind.
 */
export function importFolder(context, folder, options = {}) {
  const { db } = context;
  // One import's cleanup would take the files that another has stored and not yet named.
  return db.transaction(async (transaction) => {
    const [{ isFree }] = await db.query(
      'SELECT pg_try_advisory_xact_lock($1) AS "isFree"',
      [IMPORT_LOCK],
      transaction,
    );
    if (!isFree) throw new SetupError('Another import is running. Try again when it has ended.');
    try {
      return await importWithFiles(context, path.resolve(folder), options);
    } finally {
      await removeUnusedFiles(context);
    }
  });
}
