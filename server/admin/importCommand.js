import { statSync } from 'node:fs';
import path from 'node:path';
import { countOf } from '@fourte/rules/basics/text';
import { InvalidArgumentError } from 'commander';
import { convertStoredVideos } from '../features/content/convertStored.js';
import { importFolder } from '../features/content/importFolder.js';
import { CONTENT_KINDS } from '../features/content/kinds.js';
import { describeProblem } from '../features/content/problems.js';
import { SetupError } from '../settings.js';
import { withContext } from './commandParts.js';
import { watchProgress } from './progress.js';

const RESUME_ADVICE = 'Run it again to go on: finished videos aren’t converted twice.';

function parseFolder(argument) {
  // npm runs scripts at the project's root, and keeps the folder that she was in as INIT_CWD.
  const folder = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!argument || !statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InvalidArgumentError('This isn’t a folder.');
  }
  return folder;
}

function describeImport({ entries, newFiles }) {
  const counts = Object.keys(CONTENT_KINDS)
    .map((kind) => [kind, entries.filter((entry) => entry.kind === kind).length])
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => `${kind}: ${count}`);
  return `Imported ${counts.join(', ')}. New files: ${newFiles}.`;
}

async function runImport(context, folder) {
  const result = await importFolder(context, folder, {
    ...watchProgress(`Stopped. Nothing was imported. ${RESUME_ADVICE}`),
    onNotes: (notes) => notes.forEach((note) => console.log(note)),
  });
  for (const warning of result.warnings) console.error(`Warning: ${describeProblem(warning)}`);
  return describeImport(result);
}

async function convert(context) {
  const { converted, broken } = await convertStoredVideos(
    context,
    watchProgress(`Stopped. ${RESUME_ADVICE}`),
  );
  const outcome = `Converted ${countOf(converted, 'video')}.`;
  if (broken.length > 0) throw new SetupError([...broken, outcome].join('\n'));
  return converted > 0 ? outcome : 'No video needs converting.';
}

export function addImportCommand(program) {
  program
    .command('import')
    .description('add or update everything in a content folder, or nothing if any of it is wrong')
    .argument('<folder>', 'JSON files, videos and thumbnails: see docs/publishing.md', parseFolder)
    .action(withContext(runImport, ['MEDIA_DIR']));
  program
    .command('convert')
    .description('make streams of the heavy videos that version 1.0 stored; they play meanwhile')
    .action(withContext(convert, ['MEDIA_DIR']));
}
