import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { addWaitingGrant } from '@fourte/server/features/operations/grants';
import { createLog } from '@fourte/server/services/log';
import { runAdmin } from '../support/commands.js';
import { startInbox } from '../support/inbox.js';
import { logOf, storeRecords } from '../support/records.js';
import { startServer } from '../support/server.js';

const inbox = await startInbox();
const server = await startServer({ mailer: inbox.mailer, log: createLog({ level: 'error' }) });
after(() => server.close().then(inbox.close));

const newEmail = () => `${randomUUID().slice(0, 8)}@fourte.test`;
const isSignedIn = async (member) => (await member.call('GET /profile')).status === 200;
const passwordWorks = async ({ email, password }) =>
  (await server.call('POST /auth/signin', { email, password })).status === 200;

async function signInByCode(email, more) {
  await server.ask('POST /auth/code', { email });
  const code = await inbox.takeCode(email);
  return server.call('POST /auth/code/signin', { email, code, ...more });
}

async function prove(member, email, password) {
  await member.ask('POST /account/email/code', { email, password });
  return member.ask('PUT /account/email', { email, code: await inbox.takeCode(email) });
}

describe('an address that isn’t proven', () => {
  test('is proven by the code mailed to it, and by no other', async () => {
    const member = await server.signUp({ answers: null, confirmed: false });
    const { email } = member;
    const elsewhere = newEmail();
    await member.ask('POST /account/email/code', { email: elsewhere });
    const code = await inbox.takeCode(elsewhere);
    const { body } = await member.call('PUT /account/email', { email, code });
    assert.deepEqual(body.error.fields, { code: 'That code is wrong or has expired.' });
    assert.equal((await member.ask('GET /profile')).emailConfirmed, false);

    assert.equal((await prove(member, email)).emailConfirmed, true);
  });

  test('gives an empty account to its owner, and ends the old password and sessions', async () => {
    const mistyper = await server.signUp({ answers: null, confirmed: false });
    const { body } = await signInByCode(mistyper.email);
    assert.equal(body.profile.emailConfirmed, true);
    await server.ask('GET /profile', undefined, { token: body.accessToken });
    assert.deepEqual([await isSignedIn(mistyper), await passwordWorks(mistyper)], [false, false]);
  });

  test('gets a waiting plan only once its owner has proven it', async () => {
    const email = newEmail();
    await addWaitingGrant(server.context, email, { days: 30 });
    const stranger = await server.signUp({ email, answers: null, confirmed: false });
    assert.equal((await stranger.ask('GET /entitlement')).active, false);
    const token = (await signInByCode(email)).body.accessToken;
    assert.equal((await server.ask('GET /entitlement', undefined, { token })).active, true);
  });

  for (const [data, options] of Object.entries({
    answers: {},
    'a plan': { answers: null, subscribed: true },
    'a workout': { answers: null },
  })) {
    test(`opens an account with ${data} only on a device that she has used`, async () => {
      const member = await server.signUp({ ...options, confirmed: false });
      if (data === 'a workout') await storeRecords(member, 'workoutLog', [logOf()]);
      const stranger = await signInByCode(member.email, {
        newPassword: 'mine from now on',
        deviceMarks: [new Date().toISOString()],
      });
      assert.deepEqual([stranger.status, stranger.body.error.code], [403, 'unknown_device']);
      assert.match(stranger.body.error.message, /write to hello@fourte.test/);

      const { createdAt } = await member.ask('GET /profile');
      const { body } = await signInByCode(member.email, { deviceMarks: [createdAt] });
      assert.equal(body.profile.emailConfirmed, true);
      assert.deepEqual([await isSignedIn(member), await passwordWorks(member)], [true, true]);
    });
  }

  test('can be corrected, which signs out whoever came in through the wrong one', async () => {
    const member = await server.signUp({ confirmed: false });
    const intruder = await server.signIn(member);
    const email = newEmail();
    assert.equal((await prove(member, email)).email, email);
    assert.deepEqual([await isSignedIn(member), await isSignedIn(intruder)], [true, false]);
    assert.equal(await passwordWorks({ ...member, email }), true);
  });

  test('can be confirmed or corrected by the instructor', async () => {
    const [member, other] = [await server.signUp({ confirmed: false }), await server.signUp()];
    const confirm = (...rest) => runAdmin(server.environment, 'confirm', member.email, ...rest);
    assert.equal((await confirm('--as', other.email)).all, 'This email already has an account.');
    const email = newEmail();
    assert.match((await confirm('--as', email)).all, /is confirmed/);
    assert.equal((await signInByCode(email)).body.profile.id, member.id);
  });
});

test('leaving a proven address takes her password and a code, and the old one is told', async () => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  const refusalOf = async (email, password) =>
    (await member.call('POST /account/email/code', { email, password })).body.error.message;
  const email = newEmail();
  assert.equal(await refusalOf(email), 'Enter your password.');
  assert.equal(await refusalOf(email, 'a guess'), 'That isn’t your password.');
  assert.match(await refusalOf(other.email, member.password), /already has an account/);
  assert.match(await refusalOf('unknown@fourte.test', member.password), /couldn’t send/);

  await prove(member, email, member.password);
  assert.equal((await inbox.takeMail(member.email)).subject, 'Your Fourte email was changed');
  assert.equal(await passwordWorks(member), false);
  assert.equal(await passwordWorks({ ...member, email }), true);
});

test('a new password takes the old one, and signs out only her other devices', async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone);
  const change = (password) =>
    phone.call('PUT /account/password', { password, newPassword: 'a new password' });
  assert.deepEqual((await change('a guess')).body.error.fields, {
    password: 'That isn’t your password.',
  });
  assert.equal((await change(phone.password)).status, 204);
  assert.deepEqual([await isSignedIn(phone), await isSignedIn(tablet)], [true, false]);
  assert.equal(await passwordWorks(phone), false);
  assert.equal(await passwordWorks({ ...phone, password: 'a new password' }), true);
});

test('a sign-in that is under way as the password changes gets no session', async (t) => {
  const member = await server.signUp();
  const { db, sessions } = server.context;
  const { start } = sessions;
  t.mock.method(sessions, 'start', async (memberId) => {
    await member.ask('PUT /account/password', { ...member, newPassword: 'a new password' });
    return start(memberId);
  });
  assert.equal(await passwordWorks(member), false);
  assert.equal(await db.Session.count({ where: { memberId: member.id } }), 1);
});

test('she can sign out her other devices', async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone);
  await phone.ask('DELETE /account/other-sessions');
  assert.deepEqual([await isSignedIn(phone), await isSignedIn(tablet)], [true, false]);
});

test('a name with nothing to see is refused', async () => {
  const member = await server.signUp();
  for (const displayName of ['\u200b', '\u2060 \u200d', '\u3164', '\u2800', '\u00ad\ufe0f']) {
    const { body } = await member.call('PATCH /profile', { displayName });
    assert.equal(body.error?.message, 'Enter your name.');
  }
  await member.ask('PATCH /profile', { displayName: '👩‍🦰' });
});
