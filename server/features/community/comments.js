import { readPage } from '../../services/paging.js';
import { notFound } from '../../services/refusal.js';
import { presentMember, publicMember } from './members.js';
import { storeOnce } from './storeOnce.js';
import { requireVisiblePost, visibleTo, withPostBlock } from './visibility.js';

const presentComment = (context, { id, postId, authorId, text, hidden, createdAt, author }) => ({
  id,
  postId,
  authorId,
  text,
  hidden,
  createdAt,
  author: presentMember(context, author),
});

export async function listComments(context, readerId, postId, cursor) {
  const visible = await visibleTo(context, readerId);
  await requireVisiblePost(context, visible, postId);
  const { rows, nextCursor } = await readPage(context.db.Comment, {
    where: { ...visible.comments, postId },
    include: [publicMember('author'), withPostBlock()],
    cursor,
    size: 30,
  });
  return { items: rows.map((row) => presentComment(context, row)), nextCursor };
}

export async function addComment(context, authorId, postId, { id, text }) {
  const { db, now } = context;
  await requireVisiblePost(context, await visibleTo(context, authorId), postId);
  const comment = await db.transaction(async (transaction) => {
    const row = await storeOnce(db.Comment, { id, text, authorId, postId }, { now, transaction });
    return row.reload({ include: publicMember('author'), transaction });
  });
  return presentComment(context, comment);
}

/** She may delete her own comment, and any comment on a post of hers. */
export async function deleteComment({ db }, memberId, id) {
  const comment = await db.Comment.findByPk(id, {
    include: { association: 'post', attributes: ['authorId'] },
  });
  if (![comment?.authorId, comment?.post.authorId].includes(memberId)) throw notFound('comment');
  await comment.destroy();
}
