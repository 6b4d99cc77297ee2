import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { after, afterEach, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { QUOTA_BYTES } from '@fourte/server/features/sync/syncState';
import { createTurnsByMember } from '@fourte/server/services/turns';
import { sweep } from '@fourte/server/upkeep';
import { connectChat, startPair } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { uploadPhoto } from '../support/photos.js';
import { changeOf, logOf, storeRecords } from '../support/records.js';
import { startServer } from '../support/server.js';

const server = await startServer({ mailer: { send: async () => {} } });
const { db, media, mediaLinks } = server.context;
after(server.close);
afterEach(() => server.shiftClock(0));

const openConnection = () => net.connect(server.environment.PORT, '127.0.0.1');

const LONG_LOG = logOf({
  note: '💪'.repeat(2000),
  loads: Array.from({ length: 60 }, (_, index) => ({
    exercise: `move-${index}`,
    kg: 10,
    reps: 12,
  })),
});

test('pipelined requests are answered in order, and leave no file open when their caller goes', async (t) => {
  await media.save('videos/large.mp4', (file) => writeFile(file, Buffer.alloc(30_000_000)));
  const { pathname } = new URL(mediaLinks.urlOf('videos/large.mp4'));
  const get = (address, more = '') => `GET ${address} HTTP/1.1\r\nHost: fourte\r\n${more}\r\n`;

  const polite = openConnection();
  polite.write(get('/health') + get('/nowhere') + get('/health', 'Connection: close\r\n'));
  assert.deepEqual((await text(polite)).match(/(?<=HTTP\/1.1 )\d+/g), ['200', '404', '200']);

  const { mock: reads } = t.mock.method(fs, 'createReadStream');
  const leaver = openConnection();
  leaver.write(get(pathname).repeat(20));
  await once(leaver, 'readable');
  leaver.destroy();

  const flooder = openConnection()
    .on('error', () => {})
    .resume();
  flooder.write(get(pathname).repeat(500));
  await new Promise((resolve) => flooder.on('close', resolve));
  await eventually(() => assert.ok(reads.calls.every(({ result }) => result.closed)));
  assert.ok([1, 2].includes(reads.callCount()));
});

test('a member gets 20 sockets, and none for a swollen handshake', async (t) => {
  const member = await server.signUp();
  const connect = (options) => connectChat(server.url, member, { reconnection: false, ...options });
  const chats = await Promise.all(Array.from({ length: 20 }, () => connect()));
  t.after(() => chats.forEach(({ socket }) => socket.close()));
  await assert.rejects(connect(), ({ data }) => data.code === 'too_many');

  const { socket, next } = chats[0];
  socket.close().auth.padding = Array(65_000).fill([]);
  const outcome = Promise.race([next('connect'), next('disconnect')]);
  socket.connect();
  assert.equal(await outcome, 'transport close');
});

test('a body that is too deep or has too many values is refused before it is parsed', async () => {
  const member = await server.signUp();
  const post = async (route, body) => {
    const headers = {
      Authorization: `Bearer ${member.accessToken}`,
      'Content-Type': 'application/json',
    };
    return (await fetch(server.url + route, { method: 'POST', headers, body })).status;
  };
  const nested = (depth) => `{"changes":${'['.repeat(depth)}${']'.repeat(depth)}}`;
  assert.equal(await post('/sync', nested(1_900_000)), 413);
  assert.equal(await post('/sync', `{"more":[${'{},'.repeat(1_000_000)}{}]}`), 413);
  assert.equal(await post('/blocks', nested(90_000)), 413);
  assert.equal(await post('/sync', '{"changes":'), 400);
  assert.equal(
    await post('/sync', `\ufeff${JSON.stringify({ note: `\\"${'['.repeat(99)}` })}`),
    200,
  );
});

test('a ninth large sync at once is refused, while her small ones and others’ large ones go on', async (t) => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  const stalled = Array.from({ length: 9 }, openConnection);
  t.after(() => stalled.forEach((socket) => socket.destroy()));
  const head = `POST /sync HTTP/1.1\r\nHost: fourte\r\nAuthorization: Bearer ${member.accessToken}`;
  for (const socket of stalled) {
    socket.write(`${head}\r\nContent-Type: application/json\r\nContent-Length: 4000000\r\n\r\n{`);
  }
  const [reply] = await Promise.race(stalled.map((socket) => once(socket, 'data')));
  assert.match(String(reply), /^HTTP\/1.1 429/);
  await storeRecords(member, 'workoutLog', [logOf()]);
  await storeRecords(other, 'workoutLog', Array(10).fill(LONG_LOG));
});

test('one member’s line of photos holds up nobody else’s, and is refused when it is full', async () => {
  const inHerTurn = createTurnsByMember({ atOnce: 1, mostInLine: 5 });
  const done = [];
  const send = (name) =>
    inHerTurn(name, () => new Promise(setImmediate).then(() => done.push(name)));
  const outcomes = await Promise.allSettled([...Array(10).fill('Ana'), 'Bea'].map(send));
  assert.deepEqual(done, ['Ana', 'Bea', 'Ana', 'Ana', 'Ana', 'Ana']);
  assert.equal(outcomes.filter(({ reason }) => reason?.status === 429).length, 5);
});

test('long records come in pages of about a megabyte', async () => {
  const member = await server.signUp();
  await storeRecords(member, 'workoutLog', Array(100).fill(LONG_LOG));
  const first = await member.ask('POST /sync', {});
  const second = await member.ask('POST /sync', { cursor: first.cursor });
  assert.ok(Buffer.byteLength(JSON.stringify(first)) < 1_000_000);
  assert.deepEqual([first.changes.length + second.changes.length, second.hasMore], [100, false]);
});

test('at her quota only deletions are stored, and they make room', async () => {
  const member = await server.signUp();
  const where = { memberId: member.id };
  const push = async (...changes) => (await member.ask('POST /sync', { changes })).rejected;
  const [id] = await storeRecords(member, 'workoutLog', [logOf()]);
  await Promise.all(
    Array.from({ length: 6 }, () => push(changeOf('workoutLog', LONG_LOG, { id }))),
  );
  const [{ bytes }] = await db.query(
    'SELECT record_bytes(data) AS bytes FROM records WHERE id = $1',
    [id],
  );
  assert.equal(Number((await db.SyncState.findOne({ where })).storedBytes), bytes);

  await db.SyncState.update({ storedBytes: QUOTA_BYTES }, { where });
  const refused = await push(
    changeOf('workoutLog', logOf()),
    changeOf('workoutLog', null, { deleted: true }),
  );
  assert.deepEqual(
    refused.map(({ message }) => /no room left/.test(message)),
    [true, true],
  );
  assert.deepEqual(await push(changeOf('workoutLog', null, { id, deleted: true })), []);
  assert.deepEqual(await push(changeOf('workoutLog', logOf())), []);
});

test('an account is deleted while a message of hers is half stored, and both finish', async () => {
  const { ana, conversationId } = await startPair(server);
  const { deleting } = await db.transaction(async (transaction) => {
    await db.Conversation.findByPk(conversationId, { lock: true, transaction });
    const call = ana.call('DELETE /account');
    await eventually(async () => {
      const waiting = await db.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      assert.equal(waiting.length, 1);
    });
    const message = {
      conversationId,
      senderId: ana.id,
      position: 1,
      text: 'Bye',
      sentAt: new Date(),
    };
    await db.Message.create(message, { transaction });
    return { deleting: call };
  });
  assert.equal((await deleting).status, 204);
});

test('after 400 days, old sessions, tokens, codes and upload files are gone', async () => {
  const member = await server.signUp();
  await member.ask('POST /account/email/code', { email: member.email });
  await uploadPhoto(member);
  const folder = await media.locate('photos');
  const original = path.join(tmpdir(), `fourte-upload-${randomUUID()}`);
  for (const file of [original, path.join(folder, 'cut-short.jpg.part')]) {
    await writeFile(file, '').then(() => utimes(file, 0, 0));
  }
  await writeFile(path.join(folder, 'under-way.jpg.part'), '');

  server.shiftClock(400 * DAY_MS);
  const returned = await server.signIn(member);
  await sweep(server.context);
  const counts = [db.Session, db.RefreshToken, db.SignInCode].map((model) => model.count());
  assert.deepEqual(await Promise.all(counts), [1, 1, 0]);
  assert.deepEqual(
    [fs.readdirSync(folder), fs.existsSync(original)],
    [['under-way.jpg.part'], false],
  );
  await returned.ask('GET /profile');
});
