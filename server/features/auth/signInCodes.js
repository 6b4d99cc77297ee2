import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@fourte/rules/basics/days';
import { SIGN_IN_CODE_DIGITS } from '@fourte/rules/schemas/account';
import { Refusal } from '../../services/refusal.js';
import { keyFor, sign } from '../../services/secrets.js';
import { findByEmail } from './credentials.js';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

// Keyed, because a plain hash of so few digits is undone by trying them all.
const hashCode = (settings, email, code) =>
  sign(keyFor(settings, 'sign-in codes'), `${code}:${email}`);

export async function mailSignInCode(context, email) {
  const { db, mailer, settings, now } = context;
  const member = await findByEmail(context, email);
  if (!member) return;
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  await db.SignInCode.create({
    memberId: member.id,
    hash: hashCode(settings, email, code),
    tries: 0,
    expiresAt: new Date(now() + CODE_MINUTES * MINUTE_MS),
  });
  await mailer.send({
    to: email,
    subject: 'Your Fourte sign-in code',
    text: `Your code is ${code}. It works once, for the next ${CODE_MINUTES} minutes.\n\nIf you didn’t ask for it, you can ignore this email.`,
  });
}

/** Uses the code up and returns its member's id. */
export async function redeemSignInCode({ db, settings, now }, { email, code }) {
  // The try is counted before it is judged, so that guesses sent together all count.
  const [open] = await db.query(
    `UPDATE sign_in_codes SET tries = tries + 1 FROM members
     WHERE members.id = member_id AND email = $1 AND tries < $2 AND expires_at > $3
     RETURNING member_id AS "memberId"`,
    [email, MAX_TRIES, new Date(now())],
  );
  const used =
    open &&
    (await db.SignInCode.destroy({ where: { ...open, hash: hashCode(settings, email, code) } }));
  if (used) return open.memberId;
  const message = 'That code is wrong or has expired.';
  throw new Refusal(401, 'wrong_code', message, { fields: { code: message } });
}
