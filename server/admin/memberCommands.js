import { writeFile } from 'node:fs/promises';
import { countOf } from '@fourte/rules/basics/text';
import { Option } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { setProvenEmail } from '../features/account/changeEmail.js';
import { deleteAccount } from '../features/account/deleteAccount.js';
import { exportAccount } from '../features/account/exportAccount.js';
import { AS_TEXT } from '../features/account/spreadsheets.js';
import { countWorkouts, listMembers, STANDINGS } from '../features/operations/memberReports.js';
import { SetupError } from '../settings.js';
import {
  EMAIL,
  findMember,
  parseDays,
  parseEmail,
  parsePath,
  withContext,
  withServersMedia,
} from './commandParts.js';
import { billingNote, dayIn, tableOf } from './output.js';

const CLASSES_SHOWN = 25;

const rowsOf = ({ settings }, members) => [
  ['Email', 'Name', 'Joined', 'Standing', 'Plan', 'Until'],
  ...members.map(({ email, displayName, createdAt, standing, productId, expiresAt }) => [
    email,
    displayName,
    dayIn(settings, createdAt),
    STANDINGS[standing],
    productId,
    expiresAt && dayIn(settings, expiresAt),
  ]),
];

async function showMembers(context, { csv }) {
  const rows = rowsOf(context, await listMembers(context));
  if (csv) return stringify(rows, { ...AS_TEXT, bom: true, eof: false, record_delimiter: 'unix' });
  const waiting = await context.db.WaitingGrant.findAll({ order: ['email'] });
  return [
    tableOf(rows),
    ...waiting.map(({ email }) => `A plan waits until ${email} is confirmed.`),
  ].join('\n');
}

async function showStats(context, { days }) {
  const members = await listMembers(context);
  const workouts = await countWorkouts(context, days);
  const standings = Object.entries(STANDINGS).map(([key, label]) => [
    label,
    members.filter(({ standing }) => standing === key).length,
  ]);
  const classes = workouts.classes
    .slice(0, CLASSES_SHOWN)
    .map((lesson) => [
      lesson.title,
      lesson.id,
      lesson.finished,
      lesson.members,
      `${Math.round(lesson.minutes)} of ${lesson.durationMin}`,
    ]);
  return [
    tableOf([['Members', members.length], ...standings]),
    `${countOf(workouts.members, 'member')} logged a workout in the last ${countOf(days, 'day')}.`,
    ...(classes.length > 0
      ? [tableOf([['Class', 'Id', 'Finished', 'Members', 'Average minutes'], ...classes])]
      : []),
  ].join('\n\n');
}

async function showMember(context, email) {
  const { id } = await findMember(context, email);
  return tableOf(rowsOf(context, await listMembers(context, { id })));
}

async function confirmEmail(context, email, rightEmail = email) {
  await setProvenEmail(context, await findMember(context, email), rightEmail);
  return `${rightEmail} is confirmed. A code mailed to it now signs her in on any device.`;
}

async function exportMember(context, email, { export: file }) {
  const { id } = await findMember(context, email);
  await writeFile(file, exportAccount(context, id), { flag: 'wx', mode: 0o600 });
  return `Wrote ${file}. It holds her health answers, so send it only to her, and then delete it.`;
}

async function deleteMember(context, email, { yes }) {
  const { id } = await findMember(context, email);
  if (!yes) {
    throw new SetupError(
      `This deletes ${email} with all her logs, posts and messages, for good. Add --yes to go ahead.`,
    );
  }
  const entitlement = await context.entitlements.read(id);
  await deleteAccount(context, id);
  return `Deleted ${email}.${billingNote(entitlement)}`;
}

// Each of these needs other settings.
function actionFor(options) {
  if (options.newEmail) {
    return withContext((context, email) => confirmEmail(context, email, options.newEmail));
  }
  if (options.export) return withContext(exportMember, ['PUBLIC_URL', 'TOKEN_SECRET']);
  return options.delete ? withServersMedia(deleteMember) : withContext(showMember);
}

export function addMemberCommands(program) {
  program
    .command('members')
    .description('list the members, with who is active, in trial or lapsed')
    .option('--csv', 'for a spreadsheet: npm run --silent admin -- members --csv > members.csv')
    .action(withContext(showMembers));
  program
    .command('stats')
    .description('count the members, and the classes that they finish')
    .option('--days <count>', 'how far back to count', parseDays, 30)
    .action(withContext(showStats));
  program
    .command('member')
    .description('show a member, correct her address, export her data or delete her')
    .argument(...EMAIL)
    .addOption(
      new Option('--new-email <address>', 'her right address')
        .argParser(parseEmail)
        .conflicts(['export', 'delete']),
    )
    .addOption(
      new Option('--export <file>', 'a new JSON file for all her data')
        .argParser(parsePath)
        .conflicts('delete'),
    )
    .option('--delete', 'delete her account')
    .option('--yes', 'confirm --delete')
    .action((email, options, command) => actionFor(options)(email, options, command));
  program
    .command('confirm')
    .description('confirm a member’s email for her, once you are sure that it is hers')
    .argument(...EMAIL)
    .option('--as <email>', 'her right email, if the account has a wrong one', parseEmail)
    .action(withContext((context, email, options) => confirmEmail(context, email, options.as)));
}
