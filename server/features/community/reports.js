import { uuid } from '@fourte/rules/schemas/fields';
import { notFound, validateId } from '../../services/refusal.js';
import { unlistedUrlOf } from '../photos/photoLinks.js';
import { requireOtherMember } from './members.js';

/**
 * Files `{reporterId, memberId, postId?, commentId?, text, reason}`. `text` is a copy of the post, the
 * comment or the member's name. Only an exact repeat of an open report about a post or comment is dropped.
 */
export async function fileReport(context, report) {
  await requireOtherMember(context, report.reporterId, report.memberId);
  await context.db.Report.bulkCreate([{ ...report, createdAt: new Date(context.now()) }], {
    ignoreDuplicates: true,
  });
}

/** What has become of the post or comment; null in a report about a member. */
function stateOfSubject({ postId, commentId, post, comment }) {
  if (!postId && !commentId) return null;
  const { hidden } = postId ? post : comment;
  if (hidden === null) return 'deleted';
  return hidden ? 'hidden' : 'shown';
}

/** The open reports, or `all` of them, newest first. */
export async function listReports({ db, mediaLinks }, { all } = {}) {
  const reports = await db.Report.findAll({
    where: all ? {} : { closedAt: null },
    include: [
      { association: 'reporter', attributes: ['email'] },
      { association: 'member', attributes: ['email', 'displayName', 'avatar', 'suspendedUntil'] },
      { association: 'post', attributes: ['photo', 'hidden'] },
      { association: 'comment', attributes: ['hidden'] },
    ],
    order: [['createdAt', 'DESC']],
    raw: true,
    nest: true,
  });
  return reports.map((row) => {
    const { reporter, post, comment, ...report } = row;
    const state = stateOfSubject(row);
    const photo = state ? post.photo : report.member.avatar;
    return {
      ...report,
      state,
      reporterEmail: reporter.email,
      photoUrl: photo && unlistedUrlOf(mediaLinks, photo),
    };
  });
}

/** Closes the open reports that match `where`, and returns how many there were. */
export async function closeReports({ db, now }, where) {
  const [count] = await db.Report.update(
    { closedAt: new Date(now()) },
    { where: { ...where, closedAt: null } },
  );
  return count;
}

export async function closeReport(context, id) {
  const where = { id: validateId(uuid, id, 'open report') };
  if (!(await closeReports(context, where))) throw notFound('open report');
}
