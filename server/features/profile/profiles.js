import { changedProfile } from '@fourte/rules/profile/changes';
import { signedOut } from '../../services/refusal.js';
import { refuseIfSuspended } from '../community/members.js';
import { requireKindWords } from '../community/wordFilter.js';

/** Her own profile, private answers included. */
export async function readProfile({ db, mediaLinks }, memberId) {
  const member = await db.Member.findByPk(memberId, {
    attributes: { exclude: ['passwordHash'] },
    raw: true,
  });
  if (!member) throw signedOut();
  const { avatar, ...profile } = member;
  return { ...profile, avatarUrl: avatar && mediaLinks.urlOf(avatar) };
}

export async function changeProfile(context, memberId, change) {
  const { db } = context;
  await db.transaction(async (transaction) => {
    // Locked, so that two devices that each add to a list both get their way.
    const member = await db.Member.findByPk(memberId, { transaction, lock: true });
    if (!member) throw signedOut();
    if (change.displayName && change.displayName !== member.displayName) {
      refuseIfSuspended(context, member);
      requireKindWords('displayName', change.displayName);
    }
    const now = new Date(context.now()).toISOString();
    await member.update(changedProfile(member.get(), change, now), { transaction });
  });
  return readProfile(context, memberId);
}
