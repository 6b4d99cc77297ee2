import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@fourte/rules/basics/days';
import { createLog } from '@fourte/server/services/log';
import { eventually } from '../support/eventually.js';
import { startInbox } from '../support/inbox.js';
import { startServer } from '../support/server.js';

const logLines = [];
const inbox = await startInbox();
const server = await startServer({
  mailer: inbox.mailer,
  log: createLog({ destination: { write: (line) => logLines.push(line) } }),
});
after(() => server.close().then(inbox.close));

let member;
beforeEach(async () => {
  server.shiftClock(0);
  member = await server.signUp({ answers: null });
});

const askForCode = (email = member.email) => server.call('POST /auth/code', { email });
const newCode = () => askForCode().then(() => inbox.takeCode(member.email));
const redeem = (code, more) =>
  server.call('POST /auth/code/signin', { email: member.email, code, ...more });
const storedCodes = () => server.context.db.SignInCode.findAll({ where: { memberId: member.id } });
const statusOfSignIn = async (password) =>
  (await server.call('POST /auth/signin', { email: member.email, password })).status;

test('a mailed code signs her in once, typed with spaces too', async () => {
  await askForCode(` ${member.email.toUpperCase()}`);
  const { from, subject, text } = await inbox.takeMail(member.email);
  assert.deepEqual([from.address, subject], ['hello@fourte.test', 'Your Fourte sign-in code']);
  const [code] = text.match(/\d{6}/);
  const [{ hash }] = await storedCodes();
  assert.ok(!hash.includes(code));

  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`;
  const replies = await Promise.all([redeem(typed), redeem(typed)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);
  assert.equal(await statusOfSignIn(member.password), 200);
});

test('a new password replaces the old one and signs her other devices out', async () => {
  const code = await newCode();
  assert.equal((await redeem(code, { newPassword: 'short' })).status, 400);
  const { body } = await redeem(code, { newPassword: 'a new password' });
  await server.ask('GET /profile', undefined, { token: body.accessToken });
  assert.equal((await member.call('GET /profile')).status, 401);
  assert.equal(await statusOfSignIn(member.password), 401);
  assert.equal(await statusOfSignIn('a new password'), 200);
});

test('a code expires after ten minutes, and fits no other account', async () => {
  const code = await newCode();
  const other = await server.signUp({ answers: null });
  assert.equal((await redeem(code, { email: other.email })).status, 401);
  server.shiftClock(10 * MINUTE_MS);
  assert.deepEqual((await redeem(code)).body.error.fields, {
    code: 'That code is wrong or has expired.',
  });
});

test('a code allows five tries, counting those sent together', async () => {
  for (const [guesses, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const code = await newCode();
    const wrongCode = code === '000000' ? '111111' : '000000';
    await Promise.all(Array.from({ length: guesses }, () => redeem(wrongCode)));
    assert.equal((await redeem(code)).status, status);
  }
});

test('replies are the same with or without an account, up to and past the limit', async () => {
  async function askSixTimes(email) {
    const replies = [];
    while (replies.length < 6) replies.push(await askForCode(email));
    return replies.map(({ status, body }) => ({ status, body }));
  }
  const forStranger = await askSixTimes('stranger@fourte.test');
  assert.deepEqual(await askSixTimes(member.email), forStranger);
  assert.deepEqual(
    forStranger.map(({ status }) => status),
    [202, 202, 202, 202, 202, 429],
  );
  await eventually(() =>
    assert.deepEqual(
      inbox.mails.flatMap(({ recipients }) => recipients),
      Array(5).fill(member.email),
    ),
  );
});

test('a code gets her in after wrong passwords have locked her account', async () => {
  await Promise.all(Array.from({ length: 20 }, () => statusOfSignIn('not hers')));
  assert.equal(await statusOfSignIn(member.password), 429);
  assert.equal((await redeem(await newCode())).status, 200);
  assert.equal(await statusOfSignIn(member.password), 200);
});

const failedMails = () => logLines.filter((line) => line.includes('wasn’t sent'));

test('asking again while mail is down keeps her code, and isn’t counted', async (t) => {
  const code = await newCode();
  const outage = t.mock.method(inbox.mailer, 'send', () =>
    Promise.reject(new Error('Greeting never received')),
  );
  for (let count = 1; count <= 6; count += 1) {
    assert.equal((await askForCode()).status, 202);
    await eventually(() => assert.equal(failedMails().length, count));
  }
  assert.match(failedMails()[0], /Greeting never received/);

  outage.mock.restore();
  const later = await newCode();
  assert.equal((await redeem(code)).status, 200);
  assert.equal((await redeem(later)).status, 401);
});

test('a mail server’s refusal reaches the log without her address', async () => {
  const details = { email: 'unknown.ana.ruiz@fourte.test', password: 'long enough' };
  await server.ask('POST /auth/signup', { ...details, displayName: 'Ana' });
  await askForCode(details.email);
  await eventually(() => assert.match(failedMails().at(-1), /answered RCPT TO with 550/));
  assert.doesNotMatch(logLines.join(''), /ruiz/);
});
