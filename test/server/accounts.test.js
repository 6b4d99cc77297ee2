import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { startServer } from '../support/server.js';

const server = await startServer();
const { db } = server.context;
after(() => server.close());
beforeEach(() => server.shiftClock(0));

const refresh = ({ refreshToken }) => server.call('POST /auth/refresh', { refreshToken });
const statusWith = async ({ accessToken: token }) =>
  (await server.call('GET /profile', undefined, { token })).status;

describe('signing up and in', () => {
  test('ignores an email’s case and spaces, and how a password’s accents are composed', async () => {
    const { profile } = await server.ask('POST /auth/signup', {
      email: ' Ana.Ruiz@Fourte.TEST ',
      password: 'caf\u00e9 con leche',
      displayName: ' Ana ',
    });
    assert.deepEqual([profile.email, profile.displayName], ['ana.ruiz@fourte.test', 'Ana']);
    assert.doesNotMatch(JSON.stringify(profile), /password|argon/i);
    const member = await server.signIn({
      email: 'ANA.RUIZ@fourte.test',
      password: 'cafe\u0301 con leche',
    });
    assert.equal(member.id, profile.id);
  });

  test('names each bad field', async () => {
    const { status, body } = await server.call('POST /auth/signup', {
      email: 'ana@',
      password: '💪💪💪💪',
      displayName: ' ',
    });
    assert.equal(status, 400);
    assert.deepEqual(body.error, {
      code: 'invalid',
      message: 'Enter your name.',
      fields: {
        displayName: 'Enter your name.',
        email: 'Enter an email like name@example.com.',
        password: 'Use at least 8 characters.',
      },
    });
  });

  test('makes one account of two sign-ups sent together', async () => {
    const details = { email: 'twice@fourte.test', password: 'long enough', displayName: 'Bo' };
    const replies = await Promise.all([1, 2].map(() => server.call('POST /auth/signup', details)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  });

  test('refuses a wrong password and an unknown email alike', async () => {
    const member = await server.signUp();
    const [known, unknown] = await Promise.all(
      [member.email, 'nobody@fourte.test'].map((email) =>
        server.call('POST /auth/signin', { email, password: 'not hers' }),
      ),
    );
    assert.deepEqual([known.status, unknown.status], [401, 401]);
    assert.deepEqual(known.body, unknown.body);
  });

  test('stores her password as Argon2id and her refresh token hashed', async () => {
    const member = await server.signUp();
    assert.match(
      (await db.Member.findByPk(member.id)).passwordHash,
      /^\$argon2id\$v=19\$m=19456,t=2/,
    );
    assert.ok(!JSON.stringify(await db.RefreshToken.findAll()).includes(member.refreshToken));
  });
});

describe('sessions', () => {
  test('an access token lasts 15 minutes, and a refresh gives a new one', async () => {
    const member = await server.signUp();
    server.shiftClock(14 * MINUTE_MS);
    assert.equal(await statusWith(member), 200);
    server.shiftClock(15 * MINUTE_MS);
    assert.equal(await statusWith(member), 401);
    assert.equal(await statusWith((await refresh(member)).body), 200);
  });

  test('an access token that was changed or left unsigned is refused', async () => {
    const [ana, bo] = [await server.signUp(), await server.signUp()];
    const [header, , signature] = ana.accessToken.split('.');
    const claims = bo.accessToken.split('.')[1];
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const accessToken of [
      `${header}.${claims}.${signature}`,
      `${unsigned}.${claims}.`,
      bo.refreshToken,
    ]) {
      assert.equal(await statusWith({ accessToken }), 401);
    }
  });

  test('a refresh token works until its successor is used', async () => {
    const first = await server.signUp();
    const replies = await Promise.all([refresh(first), refresh(first), refresh(first)]);
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 200, 200],
    );
    const second = replies[1].body;
    assert.notEqual(second.refreshToken, first.refreshToken);
    assert.equal((await refresh(second)).status, 200);
    assert.equal((await refresh(first)).status, 401);
  });

  test('a session ends after 180 days without use', async () => {
    const member = await server.signUp();
    server.shiftClock(179 * DAY_MS);
    const renewed = (await refresh(member)).body;
    server.shiftClock(358 * DAY_MS);
    assert.equal((await refresh(renewed)).status, 200);
    server.shiftClock(539 * DAY_MS);
    assert.equal((await refresh(renewed)).status, 401);
  });

  test('signing out ends that device’s tokens at once, and no other’s', async () => {
    const phone = await server.signUp();
    const tablet = await server.signIn(phone);
    await server.ask('POST /auth/signout', { refreshToken: phone.refreshToken });
    assert.deepEqual([await statusWith(phone), (await refresh(phone)).status], [401, 401]);
    assert.equal(await statusWith(tablet), 200);
  });
});

describe('in a browser', () => {
  const post = (path, body, cookie = '') =>
    server.call(`POST ${path}`, body, { headers: { 'X-Refresh-Token': 'cookie', cookie } });
  const cookieOf = (reply) => reply.headers.get('Set-Cookie').split(';')[0];
  const signIn = async () => post('/auth/signin', await server.signUp());

  test('the refresh token travels only in a cookie that scripts can’t read', async () => {
    const signedIn = await signIn();
    assert.match(signedIn.headers.get('Set-Cookie'), /Path=\/auth;.*HttpOnly; SameSite=Strict/);
    const refreshed = await post('/auth/refresh', {}, cookieOf(signedIn));
    assert.notEqual(cookieOf(refreshed), cookieOf(signedIn));
    for (const { body } of [signedIn, refreshed]) {
      assert.deepEqual(Object.keys(body), ['accessToken', 'profile']);
    }
  });

  test('the cookie does nothing without the header that only the app can send', async () => {
    const headers = { cookie: cookieOf(await signIn()) };
    assert.equal((await server.call('POST /auth/refresh', {}, { headers })).status, 401);
  });

  test('signing out clears the cookie and ends its session', async () => {
    const cookie = cookieOf(await signIn());
    assert.equal(cookieOf(await post('/auth/signout', {}, cookie)), 'fourte_refresh=');
    assert.equal((await post('/auth/refresh', {}, cookie)).status, 401);
    assert.equal((await post('/auth/refresh', {})).status, 401);
  });
});
