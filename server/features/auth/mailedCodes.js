import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@fourte/rules/basics/days';
import { CODE_DIGITS, CODE_MINUTES } from '@fourte/rules/schemas/account';
import { Op } from 'sequelize';
import { keyFor, sign } from '../../services/secrets.js';

const MAX_TRIES = 5;

export const WRONG_CODE = 'That code is wrong or has expired.';

/** Codes that prove that a member can read the mail sent to an address. */
export function createMailedCodes({ db, mailer, rateLimits, settings, now }) {
  const requests = rateLimits.shared('code', { count: 5, seconds: 60 * 60 });
  // Keyed, because a plain hash of so few digits is undone by trying them all.
  const key = keyFor(settings, 'sign-in codes');
  const hashOf = (email, code) => sign(key, `${code}:${email}`);

  return {
    countRequest: requests.spend,

    /** Her earlier codes stay good. A mail that can't be sent leaves no code, and isn't counted. */
    async mail(memberId, { email, subject }) {
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      const stored = await db.SignInCode.create({
        memberId,
        hash: hashOf(email, code),
        tries: 0,
        expiresAt: new Date(now() + CODE_MINUTES * MINUTE_MS),
      });
      try {
        await mailer.send({
          to: email,
          subject,
          text: `Your code is ${code}. It works once, for the next ${CODE_MINUTES} minutes.\n\nIf you didn’t ask for it, you can ignore this email.`,
        });
      } catch (error) {
        await Promise.all([stored.destroy(), requests.refund(email)]);
        throw error;
      }
    },

    /** Whether the code is right. A right one uses up all of hers. */
    async redeem(memberId, { email, code }) {
      // The try is counted before it is judged, so that guesses sent together all count.
      await db.SignInCode.increment('tries', { where: { memberId } });
      const matches = await db.SignInCode.destroy({
        where: {
          memberId,
          hash: hashOf(email, code),
          tries: { [Op.lte]: MAX_TRIES },
          expiresAt: { [Op.gt]: new Date(now()) },
        },
      });
      if (matches > 0) await db.SignInCode.destroy({ where: { memberId } });
      return matches > 0;
    },
  };
}
