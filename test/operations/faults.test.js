import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { connect } from '@fourte/server/db/connection';
import { classOf, moveOf } from '../support/content.js';
import { startDevice } from '../support/device.js';
import { eventually } from '../support/eventually.js';
import { changeOf, logOf, storedRecords } from '../support/records.js';
import { startRelay } from '../support/relay.js';
import { createScratch, freeAddress, startServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';

// The faults hit `server`. `sibling` is a second process on the same database, which stays healthy.
const sibling = await startServer({ content: { moves: [moveOf()], classes: [classOf()] } });
const { db } = sibling.context;
const databaseLine = await startRelay(sibling.environment.DATABASE_URL);
const environment = {
  ...sibling.environment,
  ...(await freeAddress()),
  DATABASE_URL: databaseLine.url,
};
let server = await startServerProcess(environment);
after(() => server.stop().then(databaseLine.close).then(sibling.close));

const WAITING_QUERIES = `FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Runs `fault` while the request that `start` makes is held up at `table`. Resolves as that request does. */
async function interrupt(table, start, fault) {
  const { outcome } = await db.transaction(async (transaction) => {
    await db.query(`LOCK TABLE ${table}`, [], transaction);
    const started = Promise.allSettled([start()]);
    await eventually(async () =>
      assert.notDeepEqual(await db.query(`SELECT pid ${WAITING_QUERIES}`), []),
    );
    await fault();
    return { outcome: started };
  });
  const [{ value, reason }] = await outcome;
  return value ?? reason;
}

const pushLog = (member) =>
  member.call('POST /sync', { changes: [changeOf('workoutLog', logOf())] });

test('a server killed in the middle of a sync loses and doubles nothing', async () => {
  const member = await server.signUp();
  const phone = await startDevice(server.url, { member });
  const saveLogs = () =>
    phone.records.save(
      'workoutLog',
      Array.from({ length: 220 }, () => ({ id: randomUUID(), ...logOf() })),
    );
  await saveLogs().then(phone.sync);
  await saveLogs();
  assert.equal((await interrupt('records', phone.sync, server.kill)).code, 'unreachable');
  assert.equal(phone.records.unsynced().length, 220);

  server = await startServerProcess(environment);
  await phone.sync();
  assert.deepEqual(phone.records.unsynced(), []);
  assert.equal(phone.records.list('workoutLog').length, 440);
  assert.equal((await storedRecords(member, 'workoutLog')).length, 440);
});

const DATABASE_FAULTS = {
  'PostgreSQL ends a connection': () =>
    db.query(`SELECT pg_terminate_backend(pid) ${WAITING_QUERIES}`),
  'the line to PostgreSQL breaks': databaseLine.cut,
};

for (const [name, fault] of Object.entries(DATABASE_FAULTS)) {
  test(`when ${name}, a request under way gets a 503, and then succeeds`, async () => {
    const member = await server.signUp();
    for (const [table, request] of Object.entries({
      records: () => pushLog(member),
      sessions: () => server.call('POST /auth/refresh', member),
      rate_limits: () => server.call('POST /auth/signin', member),
    })) {
      const { status, body } = await interrupt(table, request, fault);
      assert.deepEqual([table, status, body.error?.code], [table, 503, 'unavailable']);
      databaseLine.mend();
      await eventually(async () => assert.equal((await request()).status, 200));
    }
  });
}

test('while PostgreSQL is away nobody is signed out, and what the server missed counts afterwards', async () => {
  const [member, leaver] = [await server.signUp(), await server.signUp()];
  const phone = await startDevice(server.url, { member });
  await phone.api.get('/classes');
  databaseLine.cut();
  assert.equal((await server.call('GET /health')).status, 503);
  const refused = phone.keychain.accessToken;
  await assert.rejects(phone.auth.accessToken(member.id, { refused }), { status: 503 });
  await sibling.publish({ classes: [classOf({ title: 'Renamed' })] });
  await sibling.ask('POST /auth/signout', leaver);

  databaseLine.mend();
  await eventually(async () => {
    assert.equal((await phone.api.get('/classes'))[0].title, 'Renamed');
    assert.equal((await leaver.call('GET /classes')).status, 401);
  });
  await sibling.ask('POST /auth/signout', phone.keychain);
  await eventually(() => assert.rejects(phone.api.get('/classes'), { code: 'signed_out' }));
});

test('a server told to stop finishes the request under way, and exits cleanly', async () => {
  const member = await server.signUp();
  let stopping;
  const reply = await interrupt(
    'records',
    () => pushLog(member),
    () => {
      stopping = server.stop();
      return eventually(() => assert.rejects(server.call('GET /health')));
    },
  );
  assert.deepEqual([reply.status, (await stopping).exitCode], [200, 0]);
});

test('two servers that start together on an empty database both come up', async (t) => {
  const scratch = await createScratch();
  const settings = [scratch.environment, { ...scratch.environment, ...(await freeAddress()) }];
  const servers = await Promise.all(settings.map((each) => startServerProcess(each)));
  t.after(() => Promise.all(servers.map(({ stop }) => stop())).then(scratch.remove));
  const member = await servers[0].signUp();
  assert.equal((await servers[1].signIn(member)).id, member.id);
});

test('a database address with an unencoded password is refused without repeating it', async () => {
  const { host } = new URL(databaseLine.url);
  for (const password of ['hush#1', 'hush100%', 'hush/1', 'hush?1']) {
    await assert.rejects(
      connect(`postgres://ana:${password}@${host}/fourte`),
      ({ message }) => message.includes('percent-encoded') && !message.includes('hush'),
    );
  }
});
