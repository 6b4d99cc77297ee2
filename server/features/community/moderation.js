import { readFile } from 'node:fs/promises';
import { uuid } from '@fourte/rules/schemas/fields';
import { notFound, validateId } from '../../services/refusal.js';
import { claimPhoto, discardPhoto, storePhoto } from '../photos/photos.js';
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
    photoUrl: photo && mediaLinks.urlOf(photo),
  }));
}

// A link is signed for one key, so moving the photo to another ends every link already given out.
async function movePhoto(context, { id, authorId, photo }) {
  const { db, media } = context;
  const { ratio } = await db.Photo.findByPk(photo);
  const data = await readFile(await media.locate(photo));
  const copy = await storePhoto(context, authorId, { data, ratio });
  await db.transaction(async (transaction) => {
    const [moved] = await db.Post.update({ photo: copy }, { where: { id, photo }, transaction });
    if (moved) await claimPhoto(context, authorId, copy, transaction);
  });
  await discardPhoto(context, photo);
}

/** Hides a post, with its comments and photo, from everyone but its author, or restores it. */
export async function setPostHidden(context, postId, hidden) {
  const [, [post]] = await context.db.Post.update(
    { hidden },
    { where: { id: validateId(uuid, postId, 'post') }, returning: true },
  );
  if (!post) throw notFound('post');
  if (hidden && post.photo) await movePhoto(context, post);
}
