import assert from 'node:assert/strict';
import { test } from 'node:test';
import getPort from 'get-port';
import { dropDatabase } from '../../dev/databases.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins.js';
import { createClient } from '../support/client.js';
import { runScript, untilPrinted } from '../support/commands.js';
import { createScratch } from '../support/server.js';

const startDev = (environment) => runScript('dev/start.js', environment, '--server-only');
const EMAILS = Object.values(TEST_LOGINS).map(({ email }) => email);

/** Starts the dev server, does `work` as its subscriber, presses Ctrl-C, and returns what it printed. */
async function runUntilCtrlC(environment, work) {
  const dev = startDev(environment);
  try {
    await untilPrinted(dev, new RegExp(EMAILS.at(-1)));
    await work(await createClient(environment.PUBLIC_URL).signIn(TEST_LOGINS.subscriber));
  } finally {
    dev.kill('SIGINT');
  }
  const { exitCode, stdout, stderr } = await dev;
  assert.deepEqual([exitCode, stderr], [0, '']);
  return stdout;
}

test('the dev server creates its database, seeds it once, prints the logins and ends on Ctrl-C', async (t) => {
  const { environment, remove } = await createScratch();
  await dropDatabase(environment.DATABASE_URL);
  t.after(remove);
  const readSeeded = async (member) => ({
    classes: (await member.ask('GET /classes')).map(({ id }) => id),
    posts: (await member.ask('GET /posts')).items.map(({ id }) => id),
    name: member.displayName,
  });

  let seeded;
  const printed = await runUntilCtrlC(environment, async (member) => {
    seeded = await readSeeded(member);
    await member.ask('PATCH /profile', { displayName: 'Renamed' });
  });
  assert.ok(seeded.classes.length >= 200);
  for (const part of [environment.PUBLIC_URL, TEST_PASSWORD, ...EMAILS]) {
    assert.ok(printed.includes(part), printed);
  }

  await runUntilCtrlC(environment, async (member) => {
    assert.deepEqual(await readSeeded(member), { ...seeded, name: 'Renamed' });
  });
});

test('a database that is down or misspelled gets one line, without the password', async () => {
  const closed = `127.0.0.1:${await getPort()}`;
  const addresses = [
    `postgres://ana:hush@${closed}/fourte`,
    `postgres://ana:hush%@${closed}/fourte`,
    `ana:hush@${closed}/fourte`,
  ];
  const runs = await Promise.all(addresses.map((DATABASE_URL) => startDev({ DATABASE_URL })));
  for (const { exitCode, all } of runs) {
    assert.equal(exitCode, 1);
    assert.match(all, /^[^\n]*DATABASE_URL[^\n]*$/);
    assert.doesNotMatch(all, /hush/);
  }
  assert.match(runs[0].all, /^Can’t reach the database/);
});
