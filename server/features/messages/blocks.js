import { Refusal } from '../../services/refusal.js';
import {
  blockedEitherWay,
  presentMember,
  PUBLIC_MEMBER,
  requireOtherMember,
} from '../community/members.js';

export const blocked = () => new Refusal(403, 'blocked', "Can't message this member");

export async function requireNoBlock({ db }, memberId, otherId) {
  const [found] = await db.query(`SELECT 1 WHERE $2::uuid IN ${blockedEitherWay('$1')}`, [
    memberId,
    otherId,
  ]);
  if (found) throw blocked();
}

export async function listBlocked(context, blockerId) {
  const rows = await context.db.query(
    `SELECT ${PUBLIC_MEMBER} AS member FROM blocks JOIN members ON members.id = blocked_id
     WHERE blocker_id = $1 ORDER BY display_name`,
    [blockerId],
  );
  return rows.map(({ member }) => presentMember(context, member));
}

/** If the two have a conversation, this sends `conversationBlocked` with `{conversationId, memberIds}`. */
export async function block(context, blockerId, blockedId) {
  const { db, signals } = context;
  await requireOtherMember(context, blockerId, blockedId);
  await db.Block.bulkCreate([{ blockerId, blockedId }], { ignoreDuplicates: true });
  const memberIds = [blockerId, blockedId].sort();
  const [theirs] = await db.query(
    'SELECT id FROM conversations WHERE first_id = $1 AND second_id = $2',
    memberIds,
  );
  if (theirs) await signals.send('conversationBlocked', { conversationId: theirs.id, memberIds });
  return { blockerId, blockedId };
}

export const unblock = ({ db }, blockerId, blockedId) =>
  db.Block.destroy({ where: { blockerId, blockedId } });
