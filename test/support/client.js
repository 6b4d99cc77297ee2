import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/testLogins.js';

export const USUAL_ANSWERS = {
  goal: 'strength',
  level: 'intermediate',
  equipment: ['dumbbells'],
  dumbbellsKg: [6, 10, 12],
  daysPerWeek: 4,
  weekdays: [1, 2, 4, 6],
  goEasyOn: [],
  units: 'metric',
};

/**
 * Calls the server at `url` over HTTP. A route is written like "POST /sync".
 *
 * @param [confirmEmail] - Takes a member's id, and spares `signUp` the mailed code.
 */
export function createClient(url, confirmEmail) {
  async function call(route, body, { token, headers } = {}) {
    const [method, path] = route.split(' ');
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: response.headers.get('Content-Type')?.includes('json')
        ? JSON.parse(text)
        : text || null,
    };
  }

  /** The body of a call that must succeed. */
  async function ask(route, ...rest) {
    const { status, body } = await call(route, ...rest);
    assert.ok(status < 300, `${route} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  function asMember(credentials, { profile, ...tokens }) {
    const options = { token: tokens.accessToken };
    return {
      ...credentials,
      ...tokens,
      id: profile.id,
      displayName: profile.displayName,
      call: (route, body) => call(route, body, options),
      ask: (route, body) => ask(route, body, options),
    };
  }

  return {
    url,
    call,
    ask,

    async signIn({ email, password = TEST_PASSWORD }) {
      return asMember({ email, password }, await ask('POST /auth/signin', { email, password }));
    },

    /** A new member who has confirmed her email and finished onboarding, unless `answers` is null. */
    async signUp({
      email = `${randomUUID().slice(0, 13)}@fourte.test`,
      displayName = 'Ana',
      subscribed = false,
      confirmed = true,
      answers = {},
    } = {}) {
      const credentials = { email, password: TEST_PASSWORD };
      const member = asMember(
        credentials,
        await ask('POST /auth/signup', { ...credentials, displayName }),
      );
      if (confirmed) await confirmEmail(member.id);
      if (answers) await member.ask('PATCH /profile', { ...USUAL_ANSWERS, ...answers });
      if (subscribed) {
        await member.ask('POST /purchases', {
          productId: 'monthly',
          receipt: `sandbox-${randomUUID()}`,
        });
      }
      return member;
    },
  };
}
