import { signedOut } from '../../services/refusal.js';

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

export async function changeProfile(context, memberId, answers) {
  await context.db.Member.update(answers, { where: { id: memberId } });
  return readProfile(context, memberId);
}
