import { USUAL_WEEKDAYS } from '@fourte/rules/programs/schedule';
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
  const before = await readProfile(context, memberId);
  const changes = { ...answers };
  // Choosing a level again, even the same one, answers any offer to change it.
  if (answers.level && before.level) changes.levelReviewedAt = new Date(context.now());
  if (answers.daysPerWeek && answers.daysPerWeek !== before.weekdays.length) {
    changes.weekdays ??= USUAL_WEEKDAYS[answers.daysPerWeek];
  }
  await context.db.Member.update(changes, { where: { id: memberId } });
  return readProfile(context, memberId);
}
