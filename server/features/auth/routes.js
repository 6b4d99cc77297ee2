import {
  codeRequestSchema,
  codeSignInSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
} from '@fourte/rules/schemas/account';
import cookieParser from 'cookie-parser';
import { jsonBody } from '../../http/jsonBody.js';
import { validate } from '../../services/refusal.js';
import { readProfile } from '../profile/profiles.js';
import { checkCredentials, createMember, replacePassword } from './credentials.js';
import { createRefreshCookie } from './refreshCookie.js';
import { mailSignInCode, redeemSignInCode } from './signInCodes.js';

export function authRoutes(context) {
  const { sessions, rateLimits, settings, log } = context;
  const cookie = createRefreshCookie(settings);

  // The tight limits follow the account. A household or a campus shares the loose one.
  const callsByAddress = rateLimits.shared('auth', { count: 1000, seconds: 15 * 60 });
  const wrongPasswords = rateLimits.shared('password', { count: 20, seconds: 15 * 60 });
  const codesMailed = rateLimits.shared('code', { count: 5, seconds: 60 * 60 });
  const refreshesByAddress = rateLimits.local({ count: 3000, seconds: 60 });

  const limitedBy = (allowance) => async (request, response, next) => {
    await allowance.spend(request.ip);
    next();
  };
  const withCredentials = (handler) => [limitedBy(callsByAddress), jsonBody, handler];
  const withRefreshToken = (handler) => [
    limitedBy(refreshesByAddress),
    jsonBody,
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

  return {
    'POST /auth/signup': withCredentials(async (request, response) => {
      const member = await createMember(context, validate(signUpSchema, request.body));
      await sendTokens(request, response.status(201), await sessions.start(member.id));
    }),

    'POST /auth/signin': withCredentials(async (request, response) => {
      const credentials = validate(signInSchema, request.body);
      await wrongPasswords.spend(credentials.email);
      const member = await checkCredentials(context, credentials);
      await wrongPasswords.reset(credentials.email);
      await sendTokens(request, response, await sessions.start(member.id));
    }),

    'POST /auth/code': withCredentials(async (request, response) => {
      const { email } = validate(codeRequestSchema, request.body);
      await codesMailed.spend(email);
      // The reply goes first, so that neither it nor its timing tells who has an account.
      response.status(202).json({});
      await mailSignInCode(context, email).catch((err) =>
        log.error({ err }, 'A sign-in code wasn’t sent'),
      );
    }),

    'POST /auth/code/signin': withCredentials(async (request, response) => {
      const { newPassword, ...attempt } = validate(codeSignInSchema, request.body);
      const memberId = await redeemSignInCode(context, attempt);
      if (newPassword) await replacePassword(context, memberId, newPassword);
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
  };
}
