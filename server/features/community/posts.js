import { randomUUID } from 'node:crypto';
import { Op, UniqueConstraintError } from 'sequelize';
import { readPage } from '../../services/paging.js';
import { notFound } from '../../services/refusal.js';
import { unlistedUrlOf } from '../photos/photoLinks.js';
import { claimPhoto, forgetPhotos, removeDiscardedFiles } from '../photos/photos.js';
import { blockedEitherWay, presentMember, publicMember } from './members.js';

/** The conditions under which a member sees `posts` and `comments`. */
export async function visibleTo(context, readerId) {
  const comments = { authorId: { [Op.notIn]: await blockedEitherWay(context, readerId) } };
  return { comments, posts: { ...comments, [Op.or]: { hidden: false, authorId: readerId } } };
}

export async function requireVisiblePost({ db }, visible, id) {
  const post = await db.Post.findOne({ where: { ...visible.posts, id }, raw: true });
  if (!post) throw notFound('post');
  return post;
}

async function countByPost(model, where) {
  const counts = await model.count({ where, attributes: ['postId'], group: ['postId'] });
  return new Map(counts.map(({ postId, count }) => [postId, count]));
}

async function readPosts(context, readerId, { where, cursor, size }) {
  const { db, mediaLinks } = context;
  const visible = await visibleTo(context, readerId);
  const { rows, nextCursor } = await readPage(db.Post, {
    where: { ...visible.posts, ...where },
    include: [
      publicMember('author'),
      { association: 'upload', attributes: ['ratio'] },
      { association: 'readersLike', where: { memberId: readerId }, required: false },
    ],
    cursor,
    size,
  });
  // Counting afresh keeps the counts right when an account goes.
  const postId = rows.map(({ id }) => id);
  const [likeCounts, commentCounts] = await Promise.all([
    countByPost(db.Like, { postId }),
    countByPost(db.Comment, { ...visible.comments, postId }),
  ]);
  const items = rows.map(({ position, author, photo, upload, readersLike, ...post }) => ({
    ...post,
    author: presentMember(context, author),
    photoUrl: photo && (post.hidden ? unlistedUrlOf(mediaLinks, photo) : mediaLinks.urlOf(photo)),
    photoRatio: upload.ratio,
    isLiked: readersLike.memberId === readerId,
    likeCount: likeCounts.get(post.id) ?? 0,
    commentCount: commentCounts.get(post.id) ?? 0,
  }));
  return { items, nextCursor };
}

export const listPosts = (context, readerId, cursor) =>
  readPosts(context, readerId, { cursor, size: 20 });

export async function readPost(context, readerId, id) {
  const { items } = await readPosts(context, readerId, { where: { id }, size: 1 });
  if (items.length === 0) throw notFound('post');
  return items[0];
}

/** Stores a post once, however often its `id` is sent. */
export async function createPost(context, authorId, { id, text, photoUrl }) {
  const { db, now } = context;
  const fields = { id: id ?? randomUUID(), authorId, text, createdAt: new Date(now()) };
  try {
    await db.transaction(async (transaction) => {
      const created = await db.Post.create(fields, { transaction });
      if (!photoUrl) return;
      const photo = await claimPhoto(context, authorId, photoUrl, transaction);
      await created.update({ photo }, { transaction });
    });
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
  }
  const post = await readPost(context, authorId, fields.id);
  if (post.authorId !== authorId) throw notFound('post');
  return post;
}

export async function deletePost(context, authorId, id) {
  const { db } = context;
  const photoKeys = await db.transaction(async (transaction) => {
    const post = await db.Post.findOne({ where: { id, authorId }, transaction });
    if (!post) throw notFound('post');
    await post.destroy({ transaction });
    return forgetPhotos(context, { key: post.photo }, transaction);
  });
  await removeDiscardedFiles(context, photoKeys);
}

export async function setLiked(context, memberId, postId, isLiked) {
  const { Like } = context.db;
  await requireVisiblePost(context, await visibleTo(context, memberId), postId);
  if (isLiked) await Like.bulkCreate([{ postId, memberId }], { ignoreDuplicates: true });
  else await Like.destroy({ where: { postId, memberId } });
  return readPost(context, memberId, postId);
}
