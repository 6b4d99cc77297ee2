import { randomUUID } from 'node:crypto';
import { readPage } from '../../services/paging.js';
import { notFound } from '../../services/refusal.js';
import { blockedEitherWay, presentMember, PUBLIC_MEMBER } from './members.js';
import { readPost } from './posts.js';

// The comments that the reader, bound as $1, may see on the post bound as $2.
const VISIBLE_COMMENTS = `
  SELECT comments.id, position, post_id AS "postId", author_id AS "authorId",
    ${PUBLIC_MEMBER} AS author, text, comments.created_at AS "createdAt"
  FROM comments JOIN members ON members.id = author_id
  WHERE post_id = $2 AND author_id NOT IN ${blockedEitherWay('$1')}`;

const presentComment = (context, { position, author, ...comment }) => ({
  ...comment,
  author: presentMember(context, author),
});

export async function listComments(context, readerId, postId, cursor) {
  await readPost(context, readerId, postId);
  return readPage(context.db, {
    sql: VISIBLE_COMMENTS,
    bind: [readerId, postId],
    cursor,
    size: 30,
    present: (row) => presentComment(context, row),
  });
}

export async function addComment(context, authorId, postId, { id, text }) {
  const { db, now } = context;
  await readPost(context, authorId, postId);
  const comment = { id: id ?? randomUUID(), postId, authorId, text, createdAt: new Date(now()) };
  await db.Comment.bulkCreate([comment], { ignoreDuplicates: true });
  const [row] = await db.query(`${VISIBLE_COMMENTS} AND author_id = $1 AND comments.id = $3`, [
    authorId,
    postId,
    comment.id,
  ]);
  if (!row) throw notFound('comment');
  return presentComment(context, row);
}

export async function deleteComment({ db }, authorId, id) {
  if (!(await db.Comment.destroy({ where: { id, authorId } }))) throw notFound('comment');
}
