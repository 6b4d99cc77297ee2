import { uuid } from '@fourte/rules/schemas/fields';
import { notFound, validateId } from '../../services/refusal.js';
import { unlistedUrlOf } from '../photos/photoLinks.js';
import { requireOtherMember } from './members.js';

/** Files `{reporterId, memberId, postId?, reason}`. Reporting the same thing again changes nothing. */
export async function fileReport(context, report) {
  await requireOtherMember(context, report.reporterId, report.memberId);
  await context.db.Report.bulkCreate([{ ...report, createdAt: new Date(context.now()) }], {
    ignoreDuplicates: true,
  });
}

/** Every report, newest first. The post's fields are null in a report about a member. */
export async function listReports({ db, mediaLinks }) {
  const reports = await db.Report.findAll({
    include: [
      { association: 'reporter', attributes: ['email'] },
      { association: 'member', attributes: ['email', 'displayName'] },
      { association: 'post', attributes: ['text', 'photo', 'hidden'] },
    ],
    order: [['createdAt', 'DESC']],
    raw: true,
    nest: true,
  });
  return reports.map(({ reporterId, reporter, member, post: { photo, ...post }, ...report }) => ({
    ...report,
    ...post,
    reporterEmail: reporter.email,
    memberEmail: member.email,
    memberName: member.displayName,
    photoUrl: photo && unlistedUrlOf(mediaLinks, photo),
  }));
}

/** Hides a post, with its comments and photo, from everyone but its author, or restores it. */
export async function setPostHidden(context, postId, hidden) {
  const [changed] = await context.db.Post.update(
    { hidden },
    { where: { id: validateId(uuid, postId, 'post') } },
  );
  if (!changed) throw notFound('post');
}
