import { Refusal } from '../../services/refusal.js';
import { takeWaitingGrant } from '../operations/grants.js';
import { findByEmail, replacePassword } from './credentials.js';
import { WRONG_CODE } from './mailedCodes.js';

/** Posts, comments and messages all need a plan, so her purchases stand for them. */
async function holdsData({ db }, member) {
  const rows = await Promise.all(
    [db.Record, db.Purchase, db.Photo].map((model) =>
      model.findOne({ attributes: ['memberId'], where: { memberId: member.id } }),
    ),
  );
  return Boolean(member.goal || member.level || member.goEasyOn.length > 0 || rows.some(Boolean));
}

/** A device's mark is the millisecond at which she signed up, which only her own profile tells. */
const isHerDevice = (member, deviceMarks) => deviceMarks.includes(member.createdAt.toISOString());

const unknownDevice = ({ supportEmail }) =>
  new Refusal(
    403,
    'unknown_device',
    `This email hasn’t been confirmed yet, so a code works only on a device where you’ve used Fourte. Sign in with your password, or write to ${supportEmail}.`,
  );

/**
 * Returns the id of the member whom a mailed code signs in, and counts her address as proven.
 * An unproven address may have been mistyped, so whoever reads its mail may be a stranger to the account.
 */
export async function signInByCode(context, codes, { newPassword, deviceMarks, ...attempt }) {
  const member = await findByEmail(context, attempt.email);
  if (!member || !(await codes.redeem(member.id, attempt))) {
    throw new Refusal(401, 'wrong_code', WRONG_CODE, { fields: { code: WRONG_CODE } });
  }

  const isUnclaimed = !member.emailConfirmed && !(await holdsData(context, member));
  if (!member.emailConfirmed && !isUnclaimed && !isHerDevice(member, deviceMarks)) {
    throw unknownDevice(context.settings);
  }
  // An empty account goes to the address's owner, and whoever made it loses the way in.
  if (newPassword || isUnclaimed) await replacePassword(context, member.id, newPassword);
  await context.db.Member.update({ emailConfirmed: true }, { where: { id: member.id } });
  await takeWaitingGrant(context, member);
  return member.id;
}
