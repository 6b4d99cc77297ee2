import { invalid, notFound } from '../../services/refusal.js';

/** SQL for the ids of everyone whom a member blocked or was blocked by. */
export const blockedEitherWay = (member) => `(
  SELECT blocked_id FROM blocks WHERE blocker_id = ${member}
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${member})`;

/** SQL for all that one member may know of another, from a joined `members` row. */
export const PUBLIC_MEMBER = 'ARRAY[members.id::text, members.display_name, members.avatar]';

/** SQL for whether the reader, bound as $1, blocked the joined member. */
export const IS_BLOCKED =
  'EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = members.id) AS "isBlocked"';

export const presentMember = ({ mediaLinks }, [id, displayName, avatar]) => ({
  id,
  displayName,
  avatarUrl: avatar && mediaLinks.urlOf(avatar),
});

export async function readMember(context, readerId, memberId) {
  const [row] = await context.db.query(
    `SELECT ${PUBLIC_MEMBER} AS member, ${IS_BLOCKED} FROM members WHERE id = $2`,
    [readerId, memberId],
  );
  if (!row) throw notFound('member');
  return { ...presentMember(context, row.member), isBlocked: row.isBlocked };
}

export async function requireOtherMember(context, memberId, otherId) {
  if (otherId === memberId) throw invalid({ memberId: 'Choose a member other than yourself.' });
  await readMember(context, memberId, otherId);
}
