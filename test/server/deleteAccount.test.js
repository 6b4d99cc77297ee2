import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { connectChat, say, startPair } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { liveSessionOf } from '../support/live.js';
import { uploadPhoto } from '../support/photos.js';
import { logOf, storeRecords } from '../support/records.js';
import { startServer } from '../support/server.js';

const server = await startServer({ mailer: { send: async () => {} } });
const { db } = server.context;
after(server.close);

const namesFrom = async (sql) => (await db.query(sql)).map(({ name }) => name).sort();

const allTables = () =>
  namesFrom(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`);

const tablesOfMembers = () =>
  namesFrom(`
    WITH RECURSIVE owned (id) AS (
      SELECT 'members'::regclass::oid
      UNION SELECT conrelid FROM pg_constraint JOIN owned ON confrelid = owned.id
    ) SELECT id::regclass::text AS name FROM owned`);

/** The tables in which any column of any row holds one of `traces`. */
async function tablesHolding(traces) {
  const found = [];
  for (const table of await allTables()) {
    const rows = await db.query(`SELECT 1 FROM "${table}" t WHERE t::text LIKE ANY($1)`, [
      traces.map((trace) => `%${trace}%`),
    ]);
    if (rows.length > 0) found.push(table);
  }
  return found;
}

const photoFiles = () => readdir(path.join(server.environment.MEDIA_DIR, 'photos'));

async function postPhoto(member) {
  return member.ask('POST /posts', { text: 'Day one', photoUrl: await uploadPhoto(member) });
}

async function respondTo(post, member) {
  await member.ask(`PUT /posts/${post.id}/like`);
  await member.ask(`POST /posts/${post.id}/comments`, { text: 'Well done' });
  await member.ask(`POST /posts/${post.id}/report`, {});
}

test('deleting an account leaves no row or file of hers, and keeps other members’ own', async () => {
  const { ana, bea, conversationId } = await startPair(server);
  const beasPost = await postPhoto(bea);
  const beasFiles = await photoFiles();

  const anasPost = await postPhoto(ana);
  await uploadPhoto(ana);
  await ana.ask('PUT /profile/avatar', { photoUrl: await uploadPhoto(ana) });
  await storeRecords(ana, 'workoutLog', [logOf()]);
  await server.ask('POST /auth/code', { email: ana.email });
  await server.publish({ liveSessions: [liveSessionOf('Barre', 0)] });
  for (const part of ['presence', 'reminder']) await ana.ask(`PUT /live/barre/${part}`, {});
  await respondTo(beasPost, ana);
  await respondTo(anasPost, bea);
  await say(server.url, ana, conversationId, 'Hello');
  await say(server.url, bea, conversationId, 'Hi');
  await ana.ask('POST /blocks', { memberId: bea.id });

  const session = await db.Session.findOne({ where: { memberId: ana.id } });
  const traces = [ana.id, ana.email, session.id, anasPost.id, conversationId];
  // A new table of members' data fails here until this test gives her a row in it.
  await eventually(async () =>
    assert.deepEqual(await tablesHolding(traces), await tablesOfMembers()),
  );

  assert.equal((await ana.call('DELETE /account')).status, 204);

  assert.deepEqual(await tablesHolding(traces), []);
  assert.deepEqual(await photoFiles(), beasFiles);
  const { items } = await bea.ask('GET /posts');
  assert.deepEqual(
    items.map(({ id, likeCount }) => [id, likeCount]),
    [[beasPost.id, 0]],
  );
  assert.equal((await bea.ask('GET /entitlement')).active, true);
});

test('every table that could name a member hangs from hers by a foreign key', async () => {
  const withUuids = await namesFrom(`
    SELECT DISTINCT table_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND udt_name IN ('uuid', '_uuid')`);
  assert.deepEqual(withUuids, await tablesOfMembers());
});

test('her tokens, socket and password stop working at once, and her email is free again', async () => {
  const ana = await server.signUp({ subscribed: true });
  const { email, password } = ana;
  const tablet = await server.signIn(ana);
  await tablet.ask('GET /classes');
  const closing = (await connectChat(server.url, tablet)).next('disconnect');

  await ana.ask('DELETE /account');

  assert.equal(await closing, 'io server disconnect');
  const refused = await Promise.all([
    ana.call('DELETE /account'),
    tablet.call('GET /classes'),
    server.call('POST /auth/refresh', { refreshToken: tablet.refreshToken }),
    server.call('POST /auth/signin', { email, password }),
  ]);
  assert.deepEqual(
    refused.map(({ status }) => status),
    [401, 401, 401, 401],
  );
  await server.ask('POST /auth/signup', { email, password, displayName: 'Ana' });
  assert.equal((await (await server.signIn(ana)).ask('GET /entitlement')).active, false);
});
