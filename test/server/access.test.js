import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { PROJECT_ROOT } from '../../dev/environment.js';
import { connectChat, say } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { makeCall, prepareCall, routesOf, SOCKET_EVENTS } from '../support/routeCalls.js';
import { PRIVATE, startWorld } from '../support/world.js';
import { PAID } from '../support/worldRows.js';

const world = await startWorld(2);
const { ana, bea, context } = world;
after(() => world.close());

const another = await world.signUp({ subscribed: true });
const lapsed = await world.signUp({ subscribed: true });
const lapsedConversation = await lapsed.ask('POST /conversations', { memberId: ana.id });
await context.entitlements.revoke(lapsed.id);

const hidden = { id: world.hiddenPostId };
const guess = {
  body: {
    email: ana.email,
    displayName: 'Ana',
    password: 'just a guess',
    code: '123456',
    refreshToken: 'a guess',
    newPassword: 'mine from now on',
  },
};

// Ana's own call, or that call with a change, and its status: signed out, as another member, as a lapsed one.
const ROUTES = [
  ['GET /health', 200, 200, 200],
  ['GET /showcase', 200, 200, 200],
  ['POST /crashes', 204, 204, 204],
  ['OPTIONS /media/*key', 204, 204, 204],
  ['GET /media/*key', 403, 403, 403, { id: 'videos/squat-school.mp4' }],
  ['POST /auth/signup', 409, 409, 409, guess],
  ['POST /auth/signin', 401, 401, 401, guess],
  ['POST /auth/code', 202, 202, 202],
  ['POST /auth/code/signin', 401, 401, 401, guess],
  ['POST /auth/refresh', 401, 401, 401, guess],
  ['POST /auth/signout', 204, 204, 204, guess],
  ['POST /auth/leftovers', 200, 200, 200],
  ['GET /contact', 200, 200, 200],
  ['POST /account/email/code', 401, 400, 400, guess],
  ['PUT /account/email', 401, 400, 400],
  ['PUT /account/password', 401, 400, 400, guess],
  ['DELETE /account/other-sessions', 401, 204, 204],
  ['GET /account/export', 401, 200, 200],
  ['GET /account/export/workouts.csv', 401, 200, 200],
  ['GET /account/export/measurements.csv', 401, 200, 200],
  ['GET /classes', 401, 200, 200],
  ['GET /classes/:id', 401, 200, 200],
  ['GET /classes/:id/download', 401, 200, 403],
  ['GET /withdrawn-classes', 401, 200, 200],
  ['GET /moves', 401, 200, 200],
  ['GET /programs', 401, 200, 200],
  ['GET /live', 401, 200, 200],
  ['GET /live/:id', 401, 200, 200],
  ['PUT /live/:id/presence', 401, 200, 403],
  ['DELETE /live/:id/presence', 401, 204, 204],
  ['PUT /live/:id/reminder', 401, 204, 204],
  ['DELETE /live/:id/reminder', 401, 204, 204],
  ['GET /recipes', 401, 200, 200],
  ['GET /guides', 401, 200, 200],
  ['GET /meal-plans', 401, 200, 200],
  ['POST /sync', 401, 200, 200],
  ['GET /entitlement', 401, 200, 200],
  ['POST /purchases', 401, 409, 409],
  ['GET /profile', 401, 200, 200],
  ['PATCH /profile', 401, 200, 200],
  ['POST /media', 401, 201, 201],
  ['PUT /profile/avatar', 401, 400, 400],
  ['DELETE /profile/avatar', 401, 200, 200],
  ['GET /posts', 401, 200, 200],
  ['POST /posts', 401, 400, 403],
  ['POST /posts', 401, 404, 403, { body: { ...hidden, text: 'Mine now' } }],
  ['GET /posts/:id', 401, 200, 200],
  ['GET /posts/:id', 401, 404, 404, hidden],
  ['DELETE /posts/:id', 401, 404, 404],
  ['PUT /posts/:id/like', 401, 200, 200],
  ['PUT /posts/:id/like', 401, 404, 404, hidden],
  ['DELETE /posts/:id/like', 401, 200, 200],
  ['DELETE /posts/:id/like', 401, 404, 404, hidden],
  ['GET /posts/:id/comments', 401, 200, 200],
  ['GET /posts/:id/comments', 401, 404, 404, hidden],
  ['POST /posts/:id/comments', 401, 201, 403],
  ['POST /posts/:id/comments', 401, 404, 403, hidden],
  ['DELETE /comments/:id', 401, 404, 404],
  ['POST /posts/:id/report', 401, 204, 204],
  ['POST /posts/:id/report', 401, 404, 404, hidden],
  ['GET /members/:id', 401, 200, 200],
  ['POST /comments/:id/report', 401, 204, 204],
  ['POST /members/:id/report', 401, 204, 204],
  ['GET /conversations', 401, 200, 200],
  ['POST /conversations', 401, 200, 403],
  ['GET /conversations/:id', 401, 404, 404],
  ['GET /conversations/:id/messages', 401, 404, 404],
  ['POST /conversations/:id/read', 401, 404, 404],
  ['GET /blocks', 401, 200, 200],
  ['POST /blocks', 401, 200, 200],
  ['DELETE /blocks/:id', 401, 204, 204],
  // Last, since it removes the callers.
  ['DELETE /account', 401, 204, 204],
];

// Limits count refused calls too, and neither a refresh token nor a tombstone names its member.
const tables = await context.db.query(
  `SELECT tablename FROM pg_tables
   WHERE schemaname = 'public' AND tablename NOT IN ('rate_limits', 'refresh_tokens', 'tombstones')`,
);
const EVERY_ROW = tables
  .map(({ tablename }) => `SELECT t::text AS line FROM ${tablename} t`)
  .join(' UNION ALL ');
const readEveryRow = async () => (await context.db.query(EVERY_ROW)).map(({ line }) => line).sort();

/** Makes a call, which may tell nothing private and change only the caller's rows; if refused, none. */
async function guarded(caller, call) {
  const before = await readEveryRow();
  const reply = await call();
  const mustStay = (line) => !caller || reply.body?.error || !line.includes(caller.id);
  // Her reports outlast her account, without her id.
  const unsigned = before
    .filter((line) => !mustStay(line))
    .map((line) => line.replace(caller.id, ''));
  const others = (await readEveryRow()).filter(
    (line) => mustStay(line) && !unsigned.includes(line),
  );
  assert.deepEqual(others, before.filter(mustStay));

  const paidFor = caller === another ? [] : [PAID, '/media/videos/'];
  for (const secret of [PRIVATE, ana.email, bea.email, '$argon2', ...paidFor]) {
    assert.ok(!JSON.stringify(reply.body).includes(secret), `The reply holds "${secret}".`);
  }
  return reply;
}

test('every route and socket event has a row', () => {
  assert.deepEqual(new Set(ROUTES.map(([route]) => route)), new Set(routesOf(world)));

  const features = path.join(PROJECT_ROOT, 'server/features');
  const events = readdirSync(features, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap(
      (file) =>
        readFileSync(path.join(features, file), 'utf8').match(/(?<=socket\.on\(\s*')[^']+/g) ?? [],
    );
  assert.deepEqual(Object.keys(SOCKET_EVENTS), events);
});

test('a socket is refused when signed out', async () => {
  for (const accessToken of [undefined, 'a guess', ana.refreshToken]) {
    await assert.rejects(connectChat(world.url, { accessToken }), {
      message: 'Please sign in again.',
    });
  }
});

for (const [event, inputFor] of Object.entries(SOCKET_EVENTS)) {
  test(event, async (t) => {
    for (const [caller, change, code] of [
      [another, {}, 'not_found'],
      [another, { id: world.messageId }, 'not_found'],
      [lapsed, {}, 'plan_needed'],
      [lapsed, { conversationId: lapsedConversation.id }, 'plan_needed'],
    ]) {
      const { socket } = await connectChat(world.url, caller);
      t.after(() => socket.close());
      const send = async () => ({
        body: await socket.emitWithAck(event, { ...inputFor(world), ...change }),
      });
      assert.equal((await guarded(caller, send)).body.error.code, code);
    }
  });
}

test('another member’s socket hears only her own conversations', async (t) => {
  const friend = await world.signUp();
  const { socket, heard } = await connectChat(world.url, friend);
  t.after(() => socket.close());
  const { id } = await ana.ask('POST /conversations', { memberId: friend.id });
  await say(world.url, ana, world.conversationId, PRIVATE);
  await say(world.url, ana, id, 'Hello');
  await eventually(() =>
    assert.deepEqual(
      heard.map(({ text }) => text),
      ['Hello'],
    ),
  );
});

for (const [route, whenSignedOut, asAnother, asLapsed, change] of ROUTES) {
  test(change === hidden ? `${route}, on a hidden post` : route, async () => {
    const call = { ...(await prepareCall(world, route)), ...change };
    const statuses = [];
    for (const caller of [null, another, lapsed]) {
      statuses.push(
        (await guarded(caller, () => makeCall(world, route, { ...call, caller }))).status,
      );
    }
    assert.deepEqual(statuses, [whenSignedOut, asAnother, asLapsed]);
  });
}
