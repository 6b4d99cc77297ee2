import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLog } from '@fourte/server/services/log';
import { startServer } from '../support/server.js';

const logLines = [];
const server = await startServer({
  log: createLog({ level: 'trace', destination: { write: (line) => logLines.push(line) } }),
});
const { db } = server.context;
after(() => server.close());

async function postText(path, body) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(server.url + path, { method: 'POST', body, headers });
  return [response.status, (await response.json()).error?.code];
}

test('every refusal has the one error shape and the security headers', async () => {
  const { status, headers, body } = await server.call('GET /nowhere');
  assert.equal(status, 404);
  assert.deepEqual(body, { error: { code: 'not_found', message: 'We couldn’t find that page.' } });
  assert.match(headers.get('Content-Security-Policy'), /script-src 'self'/);
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(headers.get('X-Powered-By'), null);
});

test('a body that is cut off or too large is refused, and one with a BOM is read', async () => {
  const member = await server.signUp();
  assert.deepEqual(await postText('/auth/signin', '{"email":'), [400, 'unreadable']);
  const tooLarge = JSON.stringify({ email: 'a'.repeat(205_000) });
  assert.deepEqual(await postText('/auth/signin', tooLarge), [413, 'too_large']);
  assert.deepEqual(await postText('/auth/signin', `\ufeff${JSON.stringify(member)}`), [
    200,
    undefined,
  ]);
});

test('twenty wrong passwords lock that account for a while, and not her household', async () => {
  const [member, housemate] = [await server.signUp(), await server.signUp()];
  const guess = () =>
    server.call('POST /auth/signin', { email: member.email, password: 'a guess' });
  const replies = await Promise.all(Array.from({ length: 21 }, guess));
  const limited = replies.filter(({ status }) => status === 429);
  assert.equal(limited.length, 1);
  assert.match(limited[0].body.error.message, /try again in 15 minutes/);
  assert.match(limited[0].headers.get('Retry-After'), /^\d+$/);
  await server.signIn(housemate);
  await member.ask('GET /profile');
});

test('an address past its limit can’t sign in, while others behind the same proxy can', async (t) => {
  const member = await server.signUp();
  await db.query(`UPDATE rate_limits SET points = 999 WHERE key LIKE 'auth:%'`);
  t.after(() => db.query('DELETE FROM rate_limits'));
  await server.signIn(member);
  const headers = { 'X-Forwarded-For': '203.0.113.7' };
  assert.equal((await server.call('POST /auth/signin', member)).status, 429);
  await server.ask('POST /auth/signin', member, { headers });
  await server.ask('POST /auth/refresh', member);
});

test('past 3,000 writes a minute she can still read, and others can still write', async () => {
  const [member, housemate] = [await server.signUp({ answers: null }), await server.signUp()];
  const write = async (writer) => (await writer.call('DELETE /posts/none')).status;
  for (let round = 0; round < 150; round += 1) {
    assert.deepEqual(await Promise.all(Array(20).fill(member).map(write)), Array(20).fill(404));
  }
  assert.deepEqual([await write(member), await write(housemate)], [429, 404]);
  await member.ask('GET /profile');
});

test('neither the log nor a failure’s reply holds a secret or what she typed', async (t) => {
  const member = await server.signUp();
  const link = new URL(server.context.mediaLinks.urlOf('videos/missing.mp4'));
  await server.call(`GET ${link.pathname}`);
  await member.call('POST /purchases', { productId: 'monthly', receipt: 'her-receipt' });
  await server.call('POST /auth/refresh', { refreshToken: `${member.refreshToken}x` });
  await postText('/auth/signin', '{"password": her-password}');

  await db.query('ALTER TABLE members ADD CONSTRAINT broken CHECK (false) NOT VALID');
  t.after(() => db.query('ALTER TABLE members DROP CONSTRAINT broken'));
  const details = { email: 'her-email@fourte.test', password: 'her-password', displayName: 'Bo' };
  assert.deepEqual((await server.call('POST /auth/signup', details)).body, {
    error: { code: 'failed', message: 'Something went wrong on our side. Please try again.' },
  });

  const log = logLines.join('');
  assert.match(log, /violates check constraint/);
  assert.doesNotMatch(log, /her-(password|email|receipt)|argon2id/);
  assert.ok(!log.includes(link.pathname.split('/')[3]));
  assert.ok(!log.includes(member.refreshToken) && !log.includes(member.accessToken));
});
