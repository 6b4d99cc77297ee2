import { Refusal } from '../../services/refusal.js';
import {
  blockedEitherWay,
  blocksOf,
  presentMemberTo,
  publicMember,
  readMember,
  requireOtherMember,
} from '../community/members.js';

export const blocked = () => new Refusal(403, 'blocked', "Can't message this member");

export async function requireNoBlock(context, memberId, otherId) {
  if ((await blockedEitherWay(context, memberId)).includes(otherId)) throw blocked();
}

export async function listBlocked(context, blockerId) {
  const reader = { readerId: blockerId, blocks: await blocksOf(context, blockerId) };
  const hers = await context.db.Block.findAll({
    where: { blockerId },
    include: publicMember('blocked'),
    order: [['blocked', 'displayName', 'ASC']],
  });
  return hers.map((row) => presentMemberTo(context, reader, row.blocked));
}

/** If the two have a conversation, this sends `conversationBlocked` with `{conversationId, memberIds}`. */
export async function block(context, blockerId, blockedId) {
  const { db, signals } = context;
  await requireOtherMember(context, blockerId, blockedId);
  const { displayName: knownName } = await readMember(context, blockerId, blockerId);
  await db.Block.bulkCreate([{ blockerId, blockedId, knownName }], { ignoreDuplicates: true });
  const memberIds = [blockerId, blockedId].sort();
  const [firstId, secondId] = memberIds;
  const theirs = await db.Conversation.findOne({ where: { firstId, secondId } });
  if (theirs) await signals.send('conversationBlocked', { conversationId: theirs.id, memberIds });
  return { blockerId, blockedId };
}

export const unblock = ({ db }, blockerId, blockedId) =>
  db.Block.destroy({ where: { blockerId, blockedId } });
