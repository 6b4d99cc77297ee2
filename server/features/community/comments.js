import { randomUUID } from 'node:crypto';
import { readPage } from '../../services/paging.js';
import { notFound } from '../../services/refusal.js';
import { presentMember, publicMember } from './members.js';
import { requireVisiblePost, visibleTo } from './posts.js';

const presentComment = (context, { position, author, ...comment }) => ({
  ...comment,
  author: presentMember(context, author),
});

export async function listComments(context, readerId, postId, cursor) {
  const visible = await visibleTo(context, readerId);
  await requireVisiblePost(context, visible, postId);
  const { rows, nextCursor } = await readPage(context.db.Comment, {
    where: { ...visible.comments, postId },
    include: publicMember('author'),
    cursor,
    size: 30,
  });
  return { items: rows.map((row) => presentComment(context, row)), nextCursor };
}

export async function addComment(context, authorId, postId, { id, text }) {
  const { db, now } = context;
  await requireVisiblePost(context, await visibleTo(context, authorId), postId);
  const where = { id: id ?? randomUUID(), postId, authorId };
  await db.Comment.bulkCreate([{ ...where, text, createdAt: new Date(now()) }], {
    ignoreDuplicates: true,
  });
  const row = await db.Comment.findOne({
    where,
    include: publicMember('author'),
    raw: true,
    nest: true,
  });
  if (!row) throw notFound('comment');
  return presentComment(context, row);
}

export async function deleteComment({ db }, authorId, id) {
  if (!(await db.Comment.destroy({ where: { id, authorId } }))) throw notFound('comment');
}
