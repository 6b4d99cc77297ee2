import { inspect } from 'node:util';
import { DAY_MS } from '@fourte/rules/basics/days';
import { countOf } from '@fourte/rules/basics/text';
import { isSuspended, NO_END } from '@fourte/rules/community/suspension';
import { wholeBetween } from '@fourte/rules/schemas/fields';
import { resetName, setHidden, setSuspension } from '../features/community/moderation.js';
import { closeReport, listReports } from '../features/community/reports.js';
import { removeAvatar } from '../features/photos/avatars.js';
import { EMAIL, findMember, parsedBy, withContext, withServersMedia } from './commandParts.js';
import { timeIn } from './output.js';

const WRITING_ID = ['<id>', 'of a post or a comment, as "reports" shows it'];

const parseDays = (argument) => parsedBy(wholeBetween(1, 366))(Number(argument));

// Control characters are spelled out, so that a member's text can't steer the terminal or forge a line.
const quoted = (text) => inspect(text, { breakLength: Infinity });

function describeReport({ member, state, ...report }, { settings, now }) {
  const note = (isSo, word) => (isSo ? ` (${word})` : '');
  const subject = (id) => id && id + note(state !== 'shown', state);
  const fields = {
    Report: report.id + note(report.closedAt, 'closed'),
    Member: `${quoted(member.displayName)}, ${member.email}${note(isSuspended(member, now()), 'suspended')}`,
    Reason: report.reason,
    Post: subject(report.postId),
    Comment: subject(report.commentId),
    [state ? 'Text' : 'Name']: quoted(report.text),
    Photo: report.photoUrl,
  };
  return [
    `${timeIn(settings, report.createdAt)} from ${report.reporterEmail ?? 'a member who has left'}`,
    ...Object.entries(fields).flatMap(([label, value]) =>
      value ? `${label}:`.padEnd(9) + value : [],
    ),
  ].join('\n  ');
}

async function showReports(context, options) {
  const reports = await listReports(context, options);
  const described = reports.toReversed().map((report) => describeReport(report, context));
  return described.join('\n\n') || `There are no ${options.all ? '' : 'open '}reports.`;
}

async function close(context, id) {
  await closeReport(context, id);
  return 'The report is closed.';
}

async function hide(context, id) {
  const { kind, closedCount } = await setHidden(context, id, true);
  return `The ${kind} is hidden from everyone but its author. That closes ${countOf(closedCount, 'report')}.`;
}

async function restore(context, id) {
  return `The ${(await setHidden(context, id, false)).kind} shows again.`;
}

async function clearName(context, email) {
  const name = await resetName(context, (await findMember(context, email)).id);
  return `${email} is called "${name}" until she chooses a new name.`;
}

async function clearPhoto(context, email) {
  await removeAvatar(context, (await findMember(context, email)).id);
  return `${email} has no profile photo now.`;
}

async function suspend(context, email, { days }) {
  const until = new Date(days ? context.now() + days * DAY_MS : NO_END);
  await setSuspension(context, (await findMember(context, email)).id, until);
  return `${email} is suspended until ${days ? timeIn(context.settings, until) : 'you run "unsuspend"'}.`;
}

async function unsuspend(context, email) {
  await setSuspension(context, (await findMember(context, email)).id, null);
  return `${email} can post and message again.`;
}

export function addModerationCommands(program) {
  program
    .command('reports')
    .description('list the open reports, the newest last')
    .option('--all', 'with the closed ones')
    .action(withContext(showReports, ['PUBLIC_URL', 'TOKEN_SECRET']));
  program
    .command('close-report')
    .description('take a report off the list')
    .argument('<report-id>', 'as "reports" shows it')
    .action(withContext(close));
  program
    .command('hide')
    .description('hide a comment, or a post with its comments and photo, and close its reports')
    .argument(...WRITING_ID)
    .action(withContext(hide));
  program
    .command('restore')
    .description('show a hidden post or comment again')
    .argument(...WRITING_ID)
    .action(withContext(restore));
  program
    .command('reset-name')
    .description('replace a member’s name with a plain one')
    .argument(...EMAIL)
    .action(withContext(clearName));
  program
    .command('reset-photo')
    .description('remove a member’s profile photo')
    .argument(...EMAIL)
    .action(withServersMedia(clearPhoto));
  program
    .command('suspend')
    .description('keep a member out of the community and messages; her classes stay open')
    .argument(...EMAIL)
    .option('--days <count>', 'how long it lasts from now (default: no end)', parseDays)
    .action(withContext(suspend));
  program
    .command('unsuspend')
    .description('end a suspension')
    .argument(...EMAIL)
    .action(withContext(unsuspend));
}
