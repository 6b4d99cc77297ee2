import { Op } from 'sequelize';
import { notFound } from '../../services/refusal.js';
import { blockedEitherWay, suspendedIds } from './members.js';

/**
 * The conditions under which a member sees `posts` and `comments`. She sees her own even when they
 * are hidden, and none by a suspended member or across a block. A comment whose author is blocked
 * by the post's author is gone for everyone; a query for comments needs `withPostBlock` for that.
 */
export async function visibleTo(context, readerId) {
  const absent = await Promise.all([blockedEitherWay(context, readerId), suspendedIds(context)]);
  const posts = {
    authorId: { [Op.notIn]: absent.flat().filter((id) => id !== readerId) },
    [Op.or]: { hidden: false, authorId: readerId },
  };
  return { posts, comments: { ...posts, '$post.authorsBlock.blocked_id$': null } };
}

/** The `include` that joins a comment to a block of its author by the post's, if there is one. */
export const withPostBlock = () => ({
  association: 'post',
  attributes: [],
  include: {
    association: 'authorsBlock',
    attributes: [],
    where: { blockedId: { [Op.col]: 'Comment.author_id' } },
    required: false,
  },
});

export async function requireVisiblePost({ db }, visible, id) {
  const post = await db.Post.findOne({ where: { ...visible.posts, id }, raw: true });
  if (!post) throw notFound('post');
  return post;
}

export async function requireVisibleComment(context, visible, id) {
  const comment = await context.db.Comment.findOne({
    where: { ...visible.comments, id },
    include: withPostBlock(),
    raw: true,
  });
  if (!comment) throw notFound('comment');
  await requireVisiblePost(context, visible, comment.postId);
  return comment;
}
