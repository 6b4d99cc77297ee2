import {
  codeRequestSchema,
  codeSignInSchema,
  leftoversSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
} from '@fourte/rules/schemas/account';
import cookieParser from 'cookie-parser';
import { smallJsonBody } from '../../http/jsonBody.js';
import { limitedBy } from '../../services/rateLimits.js';
import { validate } from '../../services/refusal.js';
import { withTombstones } from '../../services/tombstones.js';
import { requireKindWords } from '../community/wordFilter.js';
import { readProfile } from '../profile/profiles.js';
import { isForgotten, readSyncState } from '../sync/syncState.js';
import { signInByCode } from './codeSignIn.js';
import { createMember, findByEmail, limitWrongPasswords, signInByPassword } from './credentials.js';
import { createMailedCodes } from './mailedCodes.js';
import { createRefreshCookie } from './refreshCookie.js';

export function authRoutes(context) {
  const { db, sessions, rateLimits, settings, log } = context;
  const cookie = createRefreshCookie(settings);
  const codes = createMailedCodes(context);

  // The tight limits follow the account. A household or a campus shares the loose one.
  const callsByAddress = rateLimits.shared('auth', { count: 1000, seconds: 15 * 60 });
  const wrongPasswords = limitWrongPasswords(context);
  const refreshesByAddress = rateLimits.local({ count: 3000, seconds: 60 });

  const withCredentials = (handler) => [limitedBy(callsByAddress), smallJsonBody, handler];
  const withRefreshToken = (handler) => [
    limitedBy(refreshesByAddress),
    smallJsonBody,
    cookieParser(),
    handler,
  ];

  function refreshTokenOf(request) {
    const source = cookie.isWanted(request) ? { refreshToken: cookie.read(request) } : request.body;
    return validate(refreshSchema, source).refreshToken;
  }

  async function sendTokens(request, response, { memberId, accessToken, refreshToken }) {
    const profile = await readProfile(context, memberId);
    response.set('Cache-Control', 'no-store');
    if (!cookie.isWanted(request)) return response.json({ accessToken, refreshToken, profile });
    cookie.write(response, refreshToken).json({ accessToken, profile });
  }

  async function mailSignInCode(email) {
    const member = await findByEmail(context, email);
    if (member) await codes.mail(member.id, { email, subject: 'Your Fourte sign-in code' });
  }

  return {
    'POST /auth/signup': withCredentials(async (request, response) => {
      const details = validate(signUpSchema, request.body);
      requireKindWords('displayName', details.displayName);
      const member = await createMember(context, details);
      await sendTokens(request, response.status(201), await sessions.start(member.id));
    }),

    'POST /auth/signin': withCredentials(async (request, response) => {
      const credentials = validate(signInSchema, request.body);
      await wrongPasswords.spend(credentials.email);
      const tokens = await signInByPassword(context, credentials);
      await wrongPasswords.reset(credentials.email);
      await sendTokens(request, response, tokens);
    }),

    'POST /auth/code': withCredentials(async (request, response) => {
      const { email } = validate(codeRequestSchema, request.body);
      await codes.countRequest(email);
      // The reply goes first, so that neither it nor its timing tells who has an account.
      response.status(202).json({});
      await mailSignInCode(email).catch((err) => log.error({ err }, 'A sign-in code wasn’t sent'));
    }),

    'POST /auth/code/signin': withCredentials(async (request, response) => {
      const attempt = validate(codeSignInSchema, request.body);
      const memberId = await signInByCode(context, codes, attempt);
      await wrongPasswords.reset(attempt.email);
      await sendTokens(request, response, await sessions.start(memberId));
    }),

    'POST /auth/refresh': withRefreshToken(async (request, response) => {
      await sendTokens(request, response, await sessions.refresh(refreshTokenOf(request)));
    }),

    'POST /auth/signout': withRefreshToken(async (request, response) => {
      await sessions.end(refreshTokenOf(request));
      if (cookie.isWanted(request)) cookie.clear(response);
      response.status(204).end();
    }),

    'POST /auth/leftovers': withCredentials(async ({ body }, response) => {
      const { accounts } = validate(leftoversSchema, body);
      const deletedIds = await withTombstones(
        db,
        accounts.map(({ memberId }) => memberId),
      );
      const answers = [];
      for (const { memberId, cursor } of accounts) {
        const state = await readSyncState(context, memberId);
        const resendAll = await isForgotten(context, memberId, cursor, state);
        answers.push({ memberId, isDeleted: deletedIds.includes(memberId), resendAll });
      }
      response.json(answers);
    }),
  };
}
