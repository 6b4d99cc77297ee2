import { readPage } from '../../services/paging.js';
import { notFound } from '../../services/refusal.js';
import { unlistedUrlOf } from '../photos/photoLinks.js';
import { claimPhoto, forgetPhotos, photoKeyOf, removeDiscardedFiles } from '../photos/photos.js';
import { presentMember, publicMember } from './members.js';
import { storeOnce } from './storeOnce.js';
import { requireVisiblePost, visibleTo, withPostBlock } from './visibility.js';

async function countByPost(model, where, include) {
  const counts = await model.count({ where, include, attributes: ['postId'], group: ['postId'] });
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
    countByPost(db.Comment, { ...visible.comments, postId }, withPostBlock()),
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

export async function createPost(context, authorId, { id, text, photoUrl }) {
  const { db, now } = context;
  const { postId, replacedKeys = [] } = await db.transaction(async (transaction) => {
    const post = await storeOnce(db.Post, { id, text, authorId }, { now, transaction });
    const [before, photo] = [post.photo, photoUrl ? photoKeyOf(photoUrl) : null];
    if (photo === before || post.hidden) return { postId: post.id };
    if (photo) await claimPhoto(context, authorId, photo, transaction);
    await post.update({ photo }, { transaction });
    return {
      postId: post.id,
      replacedKeys: await forgetPhotos(context, { key: before }, transaction),
    };
  });
  await removeDiscardedFiles(context, replacedKeys);
  return readPost(context, authorId, postId);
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
