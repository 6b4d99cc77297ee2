import { uuid } from '@fourte/rules/schemas/fields';
import { notFound, validateId } from '../../services/refusal.js';
import { closeReports } from './reports.js';

const PLAIN_NAME = 'Fourte member';

/**
 * Hides a comment, or a post with its comments and photo, from everyone but its author, or restores it.
 * Hiding closes its reports. Returns `{kind, closedCount}`.
 */
export async function setHidden(context, writingId, hidden) {
  const { Comment, Post } = context.db;
  const id = validateId(uuid, writingId, 'post or comment');
  const [postCount] = await Post.update({ hidden }, { where: { id } });
  const [commentCount] = await Comment.update({ hidden }, { where: { id } });
  if (!postCount && !commentCount) throw notFound('post or comment');
  const kind = postCount ? 'post' : 'comment';
  return { kind, closedCount: hidden ? await closeReports(context, { [`${kind}Id`]: id }) : 0 };
}

/** Replaces her name, also for the members whom she has blocked, and returns the new one. */
export async function resetName({ db }, id) {
  await db.Member.update({ displayName: PLAIN_NAME }, { where: { id } });
  await db.Block.update({ knownName: PLAIN_NAME }, { where: { blockerId: id } });
  return PLAIN_NAME;
}

/** @param suspendedUntil - Null ends a suspension. */
export const setSuspension = ({ db }, id, suspendedUntil) =>
  db.Member.update({ suspendedUntil }, { where: { id } });
