import { pipeline } from 'node:stream/promises';
import {
  emailChangeSchema,
  emailProofSchema,
  passwordChangeSchema,
} from '@fourte/rules/schemas/account';
import { jsonBody } from '../../http/jsonBody.js';
import { invalid, Refusal, signedOut, validate } from '../../services/refusal.js';
import { createTurnsByMember } from '../../services/turns.js';
import {
  emailTaken,
  findByEmail,
  limitWrongPasswords,
  matchesPassword,
  replacePassword,
} from '../auth/credentials.js';
import { createMailedCodes, WRONG_CODE } from '../auth/mailedCodes.js';
import { readProfile } from '../profile/profiles.js';
import { changeEmail } from './changeEmail.js';
import { deleteAccount } from './deleteAccount.js';
import { exportAccount } from './exportAccount.js';
import { measurementsCsv, workoutsCsv } from './spreadsheets.js';

const HOUR_SEC = 60 * 60;

const mailFailed = () =>
  new Refusal(503, 'mail_failed', 'We couldn’t send the email. Check the address and try again.');

export function accountRoutes(context) {
  const { db, sessions, rateLimits, log } = context;
  const codes = createMailedCodes(context);
  const wrongPasswords = limitWrongPasswords(context);
  const addressesTried = rateLimits.shared('address', { count: 20, seconds: HOUR_SEC });
  const downloads = rateLimits.shared('export', { count: 30, seconds: HOUR_SEC });
  const inHerTurn = createTurnsByMember({ atOnce: 1, mostInLine: 8 });

  async function findCaller(memberId) {
    const member = await db.Member.findByPk(memberId, { raw: true });
    if (!member) throw signedOut();
    return member;
  }

  async function requirePassword(member, password) {
    if (!password) throw invalid({ password: 'Enter your password.' });
    await wrongPasswords.spend(member.id);
    if (!(await matchesPassword(member.passwordHash, password))) {
      throw invalid({ password: 'That isn’t your password.' });
    }
    await wrongPasswords.reset(member.id);
  }

  const download =
    (fileName, piecesOf) =>
    async ({ memberId }, response) => {
      await downloads.spend(memberId);
      await inHerTurn(memberId, () =>
        pipeline(piecesOf(context, memberId), response.attachment(fileName)),
      );
    };

  return {
    'POST /account/email/code': [
      jsonBody,
      async ({ memberId, body }, response) => {
        const { email, password } = validate(emailChangeSchema, body);
        await addressesTried.spend(memberId);
        const member = await findCaller(memberId);
        if (email !== member.email) {
          // Without this, whoever picked up her phone could take the account for good.
          if (member.emailConfirmed) await requirePassword(member, password);
          if (await findByEmail(context, email)) throw emailTaken();
        }
        await codes.countRequest(email);
        await codes.mail(memberId, { email, subject: 'Confirm your Fourte email' }).catch((err) => {
          log.warn({ err }, 'A code wasn’t sent');
          throw mailFailed();
        });
        response.status(204).end();
      },
    ],

    'PUT /account/email': [
      jsonBody,
      async ({ memberId, sessionId, body }, response) => {
        const proof = validate(emailProofSchema, body);
        if (!(await codes.redeem(memberId, proof))) throw invalid({ code: WRONG_CODE });
        await changeEmail(context, await findCaller(memberId), proof.email, sessionId);
        response.json(await readProfile(context, memberId));
      },
    ],

    'PUT /account/password': [
      jsonBody,
      async ({ memberId, sessionId, body }, response) => {
        const { password, newPassword } = validate(passwordChangeSchema, body);
        await requirePassword(await findCaller(memberId), password);
        await replacePassword(context, memberId, newPassword, sessionId);
        response.status(204).end();
      },
    ],

    'DELETE /account/other-sessions': async ({ memberId, sessionId }, response) => {
      await sessions.endAll(memberId, sessionId);
      response.status(204).end();
    },

    'GET /account/export': download('fourte-data.json', exportAccount),
    'GET /account/export/workouts.csv': download('fourte-workouts.csv', workoutsCsv),
    'GET /account/export/measurements.csv': download('fourte-measurements.csv', measurementsCsv),

    'DELETE /account': async ({ memberId }, response) => {
      await deleteAccount(context, memberId);
      response.status(204).end();
    },
  };
}
