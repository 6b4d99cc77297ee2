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
export async function matchesPassword(storedHash, password) {
  if (storedHash) return inTurn(() => verify(storedHash, password));
  await hashPassword(password);
  return false;
}

export const limitWrongPasswords = ({ rateLimits }) =>
  rateLimits.shared('password', { count: 20, seconds: 15 * 60 });

export function emailTaken() {
  const message = 'This email already has an account.';
  return new Refusal(409, 'email_taken', message, { fields: { email: message } });
}

export function refuseIfEmailTaken(error) {
  throw error instanceof UniqueConstraintError ? emailTaken() : error;
}

export async function createMember({ db, now }, { password, ...details }) {
  const passwordHash = await hashPassword(password);
  return db.Member.create({ ...details, passwordHash, createdAt: new Date(now()) }).catch(
    refuseIfEmailTaken,
  );
}

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'That email and password don’t match.');

/** Starts a session, and returns its tokens. */
export async function signInByPassword(context, { email, password }) {
  const { db, sessions } = context;
  const { id, passwordHash } = (await findByEmail(context, email)) ?? {};
  if (!(await matchesPassword(passwordHash, password))) throw wrongCredentials();
  const tokens = await sessions.start(id);
  // If the password was replaced while it was being checked, this session was too new to be ended with the rest.
  if (await db.Member.count({ where: { id, passwordHash } })) return tokens;
  await sessions.end(tokens.refreshToken);
  throw wrongCredentials();
}

/** Signs out whoever knew the old password. With an empty `password`, only a code signs her in. */
export async function replacePassword({ db, sessions }, memberId, password, keptSessionId) {
  const passwordHash = password ? await hashPassword(password) : null;
  await db.Member.update({ passwordHash }, { where: { id: memberId } });
  await sessions.endAll(memberId, keptSessionId);
}
