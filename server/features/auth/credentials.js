import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { UniqueConstraintError } from 'sequelize';
import { Refusal } from '../../services/refusal.js';

export const findByEmail = ({ db }, email) => db.Member.findOne({ where: { email }, raw: true });

// Hashing shares Node's four worker threads with file reads. Two at a time leaves room for video.
const inTurn = pLimit(2);

/** The library's defaults are Argon2id with 19 MiB and two passes. */
const hashPassword = (password) => inTurn(() => hash(password));

/** Takes as long without a stored hash, so that timing doesn't tell who has an account. */
async function matchesPassword(storedHash, password) {
  if (storedHash) return inTurn(() => verify(storedHash, password));
  await hashPassword(password);
  return false;
}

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
