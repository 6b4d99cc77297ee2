import { describeSuspension, isSuspended } from '@fourte/rules/community/suspension';
import { Op } from 'sequelize';
import { invalid, notFound, Refusal } from '../../services/refusal.js';

/** All that one member may know of another. */
const PUBLIC_FIELDS = ['id', 'displayName', 'avatar'];

/** The `include` for an association to a member, as others may see her. */
export const publicMember = (association) => ({ association, attributes: PUBLIC_FIELDS });

export const presentMember = ({ mediaLinks }, { id, displayName, avatar }) => ({
  id,
  displayName,
  avatarUrl: avatar && mediaLinks.urlOf(avatar),
});

/** The blocks that a member made or is under. */
export const blocksOf = ({ db }, memberId) =>
  db.Block.findAll({ where: { [Op.or]: { blockerId: memberId, blockedId: memberId } }, raw: true });

/** A member as the reader sees her. If she has blocked the reader, that is by her name at the time, with no photo. */
export function presentMemberTo(context, { readerId, blocks }, member) {
  const blockBy = (blockerId, blockedId) =>
    blocks.find((block) => block.blockerId === blockerId && block.blockedId === blockedId);
  const hers = blockBy(member.id, readerId);
  const shown = hers ? { id: member.id, displayName: hers.knownName, avatar: null } : member;
  return { ...presentMember(context, shown), isBlocked: Boolean(blockBy(readerId, member.id)) };
}

/** The ids of everyone whom a member blocked or was blocked by. */
export async function blockedEitherWay(context, memberId) {
  const blocks = await blocksOf(context, memberId);
  return blocks.map(({ blockerId, blockedId }) => (blockerId === memberId ? blockedId : blockerId));
}

export async function readMember(context, readerId, memberId) {
  const [member, blocks] = await Promise.all([
    context.db.Member.findByPk(memberId, { attributes: PUBLIC_FIELDS, raw: true }),
    blocksOf(context, readerId),
  ]);
  if (!member) throw notFound('member');
  return presentMemberTo(context, { readerId, blocks }, member);
}

export async function requireOtherMember(context, memberId, otherId) {
  if (otherId === memberId) throw invalid({ memberId: 'Choose a member other than yourself.' });
  await readMember(context, memberId, otherId);
}

export async function suspendedIds({ db, now }) {
  const where = { suspendedUntil: { [Op.gt]: new Date(now()) } };
  return (await db.Member.findAll({ where, attributes: ['id'], raw: true })).map(({ id }) => id);
}

export function refuseIfSuspended({ now }, member) {
  if (member && isSuspended(member, now())) {
    throw new Refusal(403, 'suspended', describeSuspension(member, now()));
  }
}

export async function requireUnsuspended(context, memberId) {
  const attributes = ['suspendedUntil'];
  refuseIfSuspended(context, await context.db.Member.findByPk(memberId, { attributes, raw: true }));
}
