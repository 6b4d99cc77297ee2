import { existsSync, statSync } from 'node:fs';
import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';
import { countOf } from '@fourte/rules/basics/text';
import { InvalidArgumentError } from 'commander';
import { findTouchedPrograms } from '../features/content/changes.js';
import { convertStoredVideos } from '../features/content/convertStored.js';
import { importFolder } from '../features/content/importFolder.js';
import { SetupError } from '../settings.js';
import { parsePath, withServersMedia } from './commandParts.js';
import { describeChanges, describeCounts, describeWarnings } from './importReport.js';
import { describeRunning } from './output.js';
import { watchProgress } from './progress.js';

const TEMPLATE = path.join(import.meta.dirname, 'template');
const RESUME_ADVICE = 'Run it again to go on: finished videos aren’t converted twice.';

function parseFolder(argument) {
  const folder = parsePath(argument);
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InvalidArgumentError('This isn’t a folder.');
  }
  return folder;
}

async function writeTemplate(folder) {
  const taken = (await readdir(TEMPLATE)).find((name) => existsSync(path.join(folder, name)));
  if (taken) throw new SetupError(`${folder} already has ${taken}. Choose a new folder.`);
  await cp(TEMPLATE, folder, { recursive: true });
  console.log(`Wrote the examples to ${folder}. Put your own in their place, and import it.`);
}

async function runImport(context, folder, { dryRun }) {
  const print = (lines) => lines.length > 0 && console.log(lines.join('\n'));
  const result = await importFolder(context, folder, {
    ...watchProgress(`Stopped. Nothing was imported. ${RESUME_ADVICE}`),
    dryRun,
    onNotes: print,
    async onChecked(checked) {
      print(describeChanges(context.settings, checked));
      print((await findTouchedPrograms(context, checked.changes)).map(describeRunning));
      for (const warning of describeWarnings(checked)) console.error(warning);
    },
  });
  return dryRun
    ? `Checked ${describeCounts(result)}\nThis was a dry run, so nothing was imported.`
    : `Imported ${describeCounts(result)}`;
}

async function convert(context) {
  const watching = watchProgress(`Stopped. ${RESUME_ADVICE}`);
  const { converted, broken } = await convertStoredVideos(context, watching);
  const outcome = `Converted ${countOf(converted, 'video')}.`;
  if (broken.length > 0) throw new SetupError([...broken, outcome].join('\n'));
  return converted > 0 ? outcome : 'No video needs converting.';
}

export function addImportCommands(program) {
  program
    .command('template')
    .description('write example sheets and files that import as they are')
    .argument('<folder>', 'where to put them', parsePath)
    .action(writeTemplate);
  program
    .command('import')
    .description('add or change everything in a content folder, or nothing if any of it is wrong')
    .argument('<folder>', 'sheets, JSON files, videos and pictures', parseFolder)
    .option('--dry-run', 'only say what it would do')
    .action(withServersMedia(runImport));
  program
    .command('convert')
    .description('make streams of the heavy videos that version 1.0 stored; they play meanwhile')
    .action(withServersMedia(convert));
}
