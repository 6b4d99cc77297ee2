import { inspect } from 'node:util';
import { listReports, setPostHidden } from '../features/community/moderation.js';
import { withContext } from './commandParts.js';

const POST_ID = ['<post-id>', 'as "reports" shows it'];

// Control characters are spelled out, so that a member's text can't steer the terminal or forge a line.
const quoted = (text) => inspect(text, { breakLength: Infinity });

function describeReport(report) {
  const lines = [
    `${report.createdAt.toISOString()} from ${report.reporterEmail}`,
    `Member: ${quoted(report.memberName)}, ${report.memberEmail}`,
    `Reason: ${report.reason}`,
    report.postId && `Post:   ${report.postId}${report.hidden ? ' (hidden)' : ''}`,
    report.text && `Text:   ${quoted(report.text)}`,
    report.photoUrl && `Photo:  ${report.photoUrl}`,
  ];
  return lines.filter(Boolean).join('\n  ');
}

async function showReports(context) {
  const reports = await listReports(context);
  return reports.toReversed().map(describeReport).join('\n\n') || 'There are no reports.';
}

async function hide(context, postId) {
  await setPostHidden(context, postId, true);
  return 'The post is hidden from everyone but its author.';
}

async function restore(context, postId) {
  await setPostHidden(context, postId, false);
  return 'The post is back in the feed.';
}

export function addModerationCommands(program) {
  program
    .command('reports')
    .description('list what members have reported, the newest last')
    .action(withContext(showReports, ['PUBLIC_URL', 'TOKEN_SECRET']));
  program
    .command('hide')
    .description('hide a post, with its comments and photo')
    .argument(...POST_ID)
    .action(withContext(hide, ['MEDIA_DIR']));
  program
    .command('restore')
    .description('show a hidden post again')
    .argument(...POST_ID)
    .action(withContext(restore));
}
