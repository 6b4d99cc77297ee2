import { Op } from 'sequelize';
import { invalid, notFound } from '../../services/refusal.js';

/** All that one member may know of another. */
const PUBLIC_FIELDS = ['id', 'displayName', 'avatar'];

/** The `include` for an association to a member, as others may see her. */
export const publicMember = (association) => ({ association, attributes: PUBLIC_FIELDS });

export const presentMember = ({ mediaLinks }, { id, displayName, avatar }) => ({
  id,
  displayName,
  avatarUrl: avatar && mediaLinks.urlOf(avatar),
});

/** The ids of everyone whom a member blocked or was blocked by. */
export async function blockedEitherWay({ db }, memberId) {
  const blocks = await db.Block.findAll({
    where: { [Op.or]: { blockerId: memberId, blockedId: memberId } },
    raw: true,
  });
  return blocks.map(({ blockerId, blockedId }) => (blockerId === memberId ? blockedId : blockerId));
}

export async function readMember(context, readerId, memberId) {
  const { Block, Member } = context.db;
  const [member, blocks] = await Promise.all([
    Member.findByPk(memberId, { attributes: PUBLIC_FIELDS, raw: true }),
    Block.count({ where: { blockerId: readerId, blockedId: memberId } }),
  ]);
  if (!member) throw notFound('member');
  return { ...presentMember(context, member), isBlocked: blocks > 0 };
}

export async function requireOtherMember(context, memberId, otherId) {
  if (otherId === memberId) throw invalid({ memberId: 'Choose a member other than yourself.' });
  await readMember(context, memberId, otherId);
}
