import path from 'node:path';
import { SetupError } from '../../settings.js';
import { findChanges } from './changes.js';
import { checkContent } from './checkContent.js';
import { writeContent } from './importContent.js';
import { storeSources } from './mediaFiles.js';
import { attachMedia } from './mediaUses.js';
import { refuseIfAny } from './problems.js';
import { describeStrays, KINDS_ADVICE, readFolder } from './readFolder.js';
import { changeMedia } from './storedMedia.js';
import { withStoredRecords } from './storedRecords.js';
import { findLengthWarnings } from './videoChecks.js';

/** Works out all that an import would do, and writes nothing. */
async function checkFolder(context, root, options) {
  const folder = await readFolder(root, context.settings);
  const completed = await withStoredRecords(context, folder.entries);
  const { entries, sources, problems } = await attachMedia(context, completed, folder, options);
  const checked = await checkContent(context, entries, folder.unreadKinds);

  options.onNotes?.([...folder.notes, ...describeStrays(folder, sources)]);
  refuseIfAny([...folder.problems, ...problems, ...checked.problems]);
  if (entries.length === 0) throw new SetupError(`${root} holds no records. ${KINDS_ADVICE}`);
  return {
    entries: checked.valid,
    sources,
    changes: findChanges(checked.valid),
    newFiles: new Set(sources.filter(({ isStored }) => !isStored).map(({ key }) => key)).size,
    warnings: findLengthWarnings(checked.valid, sources),
  };
}

/**
 * Imports a folder's records with the files that they name, all of it or none. Resolves to its
 * `{changes, newFiles, warnings}`.
 *
 * @param [options.dryRun] - Only works that out.
 * @param [options.onNotes] - Gets the lines that are worth reading whether or not the import is refused.
 * @param [options.onChecked] - Gets the result before the slow part, while she can still stop it.
 * @param [options.onProgress] - Gets `{step, done, total}`, with `{name, share, secondsLeft}` while converting.
 * @param [options.signal] - Stops it. Nothing is published, and finished conversions wait for the next run.
 */
export function importFolder(context, folder, options = {}) {
  async function check() {
    const result = await checkFolder(context, path.resolve(folder), options);
    await options.onChecked?.(result);
    return result;
  }
  if (options.dryRun) return check();

  return changeMedia(context, async () => {
    const result = await check();
    await storeSources(context, result.sources, options);
    await writeContent(context, result.entries);
    return result;
  });
}
