import { BACKUP_DAYS } from '@fourte/rules/accounts';
import { countOf } from '@fourte/rules/basics/text';
import { withMigrator } from '../db/openDatabase.js';
import { reconcileTombstones } from '../features/account/deleteAccount.js';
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

// Opening a context would migrate it, and a backup made for an upgrade must be of what was there before.
function refuseOlderDatabase(command) {
  const { databaseUrl } = command.parent.readParts(['DATABASE_URL', 'MEDIA_DIR']).settings;
  return withMigrator(databaseUrl, async (migrator) => {
    if ((await migrator.pending()).length === 0) return;
    throw new SetupError(
      'This release hasn’t run on that database yet. Back it up with the release that has, or with pg_dump and a copy of MEDIA_DIR.',
    );
  });
}

async function runBackup(context, folder) {
  const { dump, newFiles, removedCount, spared } = await backUp(context, folder);
  const lines = [`Backed up to ${dump}, with ${countOf(newFiles, 'new media file')}.`];
  if (removedCount > 0) lines.push(`Removed ${countOf(removedCount, 'old backup')}.`);
  if (spared.length === 0) return lines.join('\n');
  lines.push(
    `The database has lost accounts, so these dumps are kept past ${BACKUP_DAYS} days. Restore the last, or delete them:`,
  );
  throw new SetupError([...lines, ...spared].join('\n'));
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
      const deletedCount = await reconcileTombstones(context);
      const deletions =
        deletedCount > 0 ? ` Left out ${countOf(deletedCount, 'account')} deleted since.` : '';
      return `Restored ${dump}, with ${countOf(newFiles, 'media file')}.${deletions}`;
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
    .description(
      `copy the database and any new media, and remove backups over ${BACKUP_DAYS} days old`,
    )
    .argument('<folder>', 'where to keep them', parsePath)
    .hook('preAction', refuseOlderDatabase)
    .action(withServersMedia(runBackup));
  program
    .command('restore-backup')
    .description('fill an empty database and the media folder from a backup')
    .argument('<folder>', 'the backup folder, or one of the dumps in it', parsePath)
    .action(runRestore);
}
