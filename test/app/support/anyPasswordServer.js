import { LICENSE_MS } from '@fourte/rules/plans/entitlement';
import { ReadableError } from '@/lib/ReadableError';
import { USUAL_ANSWERS } from '../../support/client';

const PROFILE = {
  id: '7b1f6c1e-5a55-4d0e-9a53-0c6a1f0d2b11',
  email: 'ana@fourte.test',
  emailConfirmed: true,
  displayName: 'Ana',
  avatarUrl: null,
  birthYear: null,
  createdAt: '2027-01-04T09:00:00.000Z',
  ...USUAL_ANSWERS,
};

/**
 * A `send` for `createServices` that takes any email and password, and answers with a fixed token and
 * the profile of a subscriber. `send.calls` lists what it was sent, as `{route, data}`.
 *
 * @param [options.replies] - More routes, as in `{'GET /classes': body or (data) => body}`.
 *   Any other route fails as an unreachable server does.
 */
export function anyPasswordServer({ profile: answers, replies } = {}) {
  const profile = { ...PROFILE, ...answers };
  const session = { accessToken: 'access-token', refreshToken: 'refresh-token', profile };
  const routes = {
    'POST /auth/signup': session,
    'POST /auth/signin': session,
    'POST /auth/refresh': session,
    'POST /auth/signout': null,
    'GET /profile': profile,
    'PATCH /profile': (changes) => Object.assign(profile, changes),
    'GET /entitlement': {
      active: true,
      productId: 'monthly',
      source: 'subscription',
      expiresAt: new Date(Date.now() + LICENSE_MS),
      licenseExpiresAt: new Date(Date.now() + LICENSE_MS),
    },
    'POST /sync': () => ({ cursor: '0', changes: [], rejected: [], serverTime: new Date() }),
    ...replies,
  };

  async function send({ method = 'get', url, data }) {
    const route = `${method.toUpperCase()} ${url}`;
    send.calls.push({ route, data });
    const reply = routes[route];
    if (reply === undefined) {
      throw new ReadableError(`No reply to ${route}`, { code: 'unreachable' });
    }
    return JSON.parse(JSON.stringify(typeof reply === 'function' ? await reply(data) : reply));
  }
  send.calls = [];
  return send;
}
