import { randomUUID } from 'node:crypto';
import { readPage } from '../../services/paging.js';
import { notFound } from '../../services/refusal.js';
import { claimPhoto, discardPhoto } from '../photos/photos.js';
import { blockedEitherWay, presentMember, PUBLIC_MEMBER } from './members.js';

// The posts that the reader, bound as $1, may see. Counting afresh keeps the counts right when an account goes.
const VISIBLE_POSTS = `
  SELECT posts.id, position, author_id AS "authorId", ${PUBLIC_MEMBER} AS author, text, photo,
    (SELECT ratio FROM photos WHERE key = photo) AS "photoRatio",
    hidden, posts.created_at AS "createdAt",
    (SELECT count(*)::int FROM likes WHERE post_id = posts.id) AS "likeCount",
    EXISTS (SELECT FROM likes WHERE post_id = posts.id AND member_id = $1) AS "isLiked",
    (SELECT count(*)::int FROM comments
     WHERE post_id = posts.id AND comments.author_id NOT IN ${blockedEitherWay('$1')}) AS "commentCount"
  FROM posts JOIN members ON members.id = author_id
  WHERE (NOT hidden OR author_id = $1) AND author_id NOT IN ${blockedEitherWay('$1')}`;

const presentPost = (context, { position, author, photo, ...post }) => ({
  ...post,
  author: presentMember(context, author),
  photoUrl: photo && context.mediaLinks.urlOf(photo),
});

export const listPosts = (context, readerId, cursor) =>
  readPage(context.db, {
    sql: VISIBLE_POSTS,
    bind: [readerId],
    cursor,
    size: 20,
    present: (row) => presentPost(context, row),
  });

export async function readPost(context, readerId, postId) {
  const [row] = await context.db.query(`${VISIBLE_POSTS} AND posts.id = $2`, [readerId, postId]);
  if (!row) throw notFound('post');
  return presentPost(context, row);
}

export async function createPost(context, authorId, { id, text, photoUrl }) {
  const { db, now } = context;
  const postId = id ?? randomUUID();
  await db.transaction(async (transaction) => {
    const [isNew] = await db.query(
      `INSERT INTO posts (id, author_id, text, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO NOTHING RETURNING id`,
      [postId, authorId, text, new Date(now())],
      transaction,
    );
    if (!isNew || !photoUrl) return;
    const photo = await claimPhoto(context, authorId, photoUrl, transaction);
    await db.Post.update({ photo }, { where: { id: postId }, transaction });
  });
  const post = await readPost(context, authorId, postId);
  if (post.authorId !== authorId) throw notFound('post');
  return post;
}

export async function deletePost(context, authorId, postId) {
  const [post] = await context.db.query(
    'DELETE FROM posts WHERE id = $1 AND author_id = $2 RETURNING photo',
    [postId, authorId],
  );
  if (!post) throw notFound('post');
  if (post.photo) await discardPhoto(context, post.photo);
}

export async function setLiked(context, memberId, postId, isLiked) {
  const { Like } = context.db;
  await readPost(context, memberId, postId);
  if (isLiked) await Like.bulkCreate([{ postId, memberId }], { ignoreDuplicates: true });
  else await Like.destroy({ where: { postId, memberId } });
  return readPost(context, memberId, postId);
}
