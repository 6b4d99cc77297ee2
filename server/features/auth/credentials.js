import { UniqueConstraintError } from 'sequelize';
import { Refusal } from '../../services/refusal.js';
import { hashPassword, matchesPassword } from './passwords.js';

export const findByEmail = ({ db }, email) => db.Member.findOne({ where: { email }, raw: true });

export async function createMember({ db, now }, { password, ...details }) {
  try {
    return await db.Member.create({
      ...details,
      passwordHash: await hashPassword(password),
      createdAt: new Date(now()),
    });
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    const message = 'This email already has an account. Sign in instead.';
    throw new Refusal(409, 'email_taken', message, { fields: { email: message } });
  }
}

export async function checkCredentials(context, { email, password }) {
  const member = await findByEmail(context, email);
  if (!(await matchesPassword(member?.passwordHash, password))) {
    throw new Refusal(401, 'wrong_credentials', 'That email and password don’t match.');
  }
  return member;
}

/** Whoever knew the old password is signed out everywhere. */
export async function replacePassword({ db, sessions }, memberId, password) {
  await db.Member.update(
    { passwordHash: await hashPassword(password) },
    { where: { id: memberId } },
  );
  await sessions.endAll(memberId);
}
