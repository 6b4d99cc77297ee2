import { signedOut } from '../services/refusal.js';

const BEARER = 'Bearer ';

/** Refuses anyone who isn't signed in, and sets `request.memberId`. */
export function requireMember({ sessions, rateLimits }) {
  const writes = rateLimits.local({ count: 3000, seconds: 60 });

  return async (request, response, next) => {
    const { authorization } = request.headers;
    if (!authorization?.startsWith(BEARER)) throw signedOut();
    const { memberId } = await sessions.identify(authorization.slice(BEARER.length));
    if (request.method !== 'GET') await writes.spend(memberId);
    request.memberId = memberId;
    response.setHeader('Cache-Control', 'no-store');
    next();
  };
}
