import { statSync } from 'node:fs';
import path from 'node:path';
import { InvalidArgumentError } from 'commander';
import { describeProblem } from '../features/content/importContent.js';
import { importFolder } from '../features/content/importFolder.js';
import { CONTENT_KINDS } from '../features/content/kinds.js';
import { onStopSignal } from '../lifecycle.js';
import { SetupError } from '../settings.js';
import { withContext } from './commandParts.js';

const PROGRESS_EVERY_MS = 2000;

function parseFolder(argument) {
  // npm runs scripts at the project's root, and keeps the folder that she was in as INIT_CWD.
  const folder = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!argument || !statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InvalidArgumentError('This isn’t a folder.');
  }
  return folder;
}

function createProgressPrinter() {
  let printedAt = Date.now();
  return ({ step, done, total }) => {
    if (done < total && Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.error(`${step} files: ${done} of ${total}`);
  };
}

function describeImport({ entries, newFiles }) {
  const counts = Object.keys(CONTENT_KINDS)
    .map((kind) => [kind, entries.filter((entry) => entry.kind === kind).length])
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => `${kind}: ${count}`);
  return `Imported ${counts.join(', ')}. New files: ${newFiles}.`;
}

async function runImport(context, folder) {
  const stop = new AbortController();
  onStopSignal(() => stop.abort(new SetupError('Stopped. Nothing was imported.')));
  const result = await importFolder(context, folder, {
    onProgress: createProgressPrinter(),
    signal: stop.signal,
  });
  for (const warning of result.warnings) console.error(`Warning: ${describeProblem(warning)}`);
  return describeImport(result);
}

export function addImportCommand(program) {
  program
    .command('import')
    .description('add or update everything in a content folder, or nothing if any of it is wrong')
    .argument('<folder>', 'JSON files, videos and thumbnails: see docs/publishing.md', parseFolder)
    .action(withContext(runImport, ['MEDIA_DIR']));
}
