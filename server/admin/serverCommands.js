import { countOf } from '@fourte/rules/basics/text';
import { markMediaFolder } from '../features/media/folderMark.js';
import { backUp, restoreBackup } from '../features/operations/backups.js';
import { checkSetup } from '../features/operations/checkSetup.js';
import { SetupError } from '../settings.js';
import { parsePath, withContext, withServersMedia } from './commandParts.js';

async function check(context) {
  const results = await checkSetup(context);
  const report = results
    .map(({ name, isSound, finding }) => `${isSound ? 'OK    ' : 'FAILED'} ${name}: ${finding}`)
    .join('\n');
  if (results.some(({ isSound }) => !isSound)) throw new SetupError(report);
  return report;
}

async function runBackup(context, folder) {
  const { dump, newFiles } = await backUp(context, folder);
  return `Backed up to ${dump}, with ${countOf(newFiles, 'new media file')}.`;
}

// The context comes afterward, since opening one migrates the database.
async function runRestore(place, options, command) {
  const { dump, newFiles } = await restoreBackup(
    command.parent.readParts(['DATABASE_URL', 'MEDIA_DIR']),
    place,
  );
  const finish = withContext(
    async (context) => {
      await markMediaFolder(context);
      return `Restored ${dump}, with ${countOf(newFiles, 'media file')}.`;
    },
    ['MEDIA_DIR'],
  );
  await finish(command);
}

export function addServerCommands(program) {
  program
    .command('check')
    .description('try the database, the mail server, ffmpeg and every media file')
    .action(withContext(check, ['MEDIA_DIR']));
  program
    .command('backup')
    .description('copy the database and the media; run again, it adds only what is new')
    .argument('<folder>', 'where to keep them', parsePath)
    .action(withServersMedia(runBackup));
  program
    .command('restore-backup')
    .description('fill an empty database and the media folder from a backup')
    .argument('<folder>', 'the backup folder, or one of the dumps in it', parsePath)
    .action(runRestore);
}
