import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { createHttpApp } from '@fourte/server/http/createHttpApp';
import { createClient } from '../support/client.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const { rateLimits } = server.context;

// The same routes with a thousandth of each allowance, so that a test reaches it at once.
const local = ({ count, seconds }) => rateLimits.local({ count: Math.ceil(count / 1000), seconds });
const listener = createHttpApp({ ...server.context, rateLimits: { ...rateLimits, local } }).listen(
  0,
  '127.0.0.1',
);
await once(listener, 'listening');
const { call } = createClient(`http://127.0.0.1:${listener.address().port}`);
after(() => Promise.all([listener.close(), server.close()]));

const statusOf = async (route, options) => (await call(route, undefined, options)).status;

test('past her limit of reads she can still write, and others can still read', async () => {
  const [member, housemate] = await Promise.all(
    [1, 2].map(async () => ({ token: (await server.signUp()).accessToken })),
  );
  for (let count = 0; count < 6; count += 1) {
    assert.equal(await statusOf('GET /classes', member), 200);
  }
  assert.equal(await statusOf('GET /posts', member), 429);
  assert.equal(await statusOf('DELETE /account/other-sessions', member), 204);
  assert.equal(await statusOf('GET /posts', housemate), 200);
});

test('an address past its limit gets no open route, and its members keep their own', async () => {
  const headers = { 'X-Forwarded-For': '203.0.113.7' };
  for (let count = 0; count < 60; count += 1) {
    assert.equal(await statusOf('GET /contact', { headers }), 200);
  }
  for (const path of ['/health', '/showcase', '/media/thumbnails/a.webp', '/app/']) {
    assert.equal(await statusOf(`GET ${path}`, { headers }), 429);
  }
  const token = (await server.signUp()).accessToken;
  assert.equal(await statusOf('GET /profile', { headers, token }), 200);
  assert.equal(await statusOf('GET /health'), 200);
});

test('calls with no valid token count against their address', async () => {
  const headers = { 'X-Forwarded-For': '203.0.113.8' };
  const leaver = await server.signUp();
  await server.ask('POST /auth/signout', leaver);
  const tokens = [undefined, 'not a token', leaver.accessToken];
  const statuses = () =>
    Promise.all(tokens.map((token) => statusOf('GET /profile', { headers, token })));
  for (let round = 0; round < 20; round += 1) assert.deepEqual(await statuses(), [401, 401, 401]);
  assert.deepEqual(await statuses(), [429, 429, 429]);

  const token = (await server.signUp()).accessToken;
  assert.equal(await statusOf('GET /profile', { headers, token }), 200);
  assert.equal(await statusOf('GET /profile'), 401);
});
