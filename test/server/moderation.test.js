import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { setHidden, setSuspension } from '@fourte/server/features/community/moderation';
import { closeReport, listReports } from '@fourte/server/features/community/reports';
import { findAbuse } from '@fourte/server/features/community/wordFilter';
import { connectChat, startPair } from '../support/chat.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const { context } = server;
after(server.close);

const reportsAbout = async ({ id }, options) =>
  (await listReports(context, options)).filter(({ memberId }) => memberId === id);

/** Bea has commented on Ana's post, and they have a conversation. */
async function startThread() {
  const { ana, bea, conversationId } = await startPair(server);
  const post = await ana.ask('POST /posts', { text: 'Day 1 done' });
  const comments = `/posts/${post.id}/comments`;
  const comment = await bea.ask(`POST ${comments}`, { text: 'Buy my tea' });
  async function message(text) {
    const { socket } = await connectChat(server.url, bea);
    return socket
      .emitWithAck('message:send', { conversationId, text })
      .finally(() => socket.close());
  }
  return { ana, bea, post, comments, comment, message };
}

test('a reported comment is hidden from all but its author, which closes its report', async () => {
  const { ana, bea, post, comments, comment } = await startThread();
  await ana.ask(`POST /comments/${comment.id}/report`, { reason: 'spam' });
  assert.equal((await reportsAbout(bea))[0].commentId, comment.id);

  assert.deepEqual(await setHidden(context, comment.id, true), { kind: 'comment', closedCount: 1 });
  assert.deepEqual((await ana.ask(`GET ${comments}`)).items, []);
  assert.equal((await ana.ask(`GET /posts/${post.id}`)).commentCount, 0);
  assert.equal((await ana.call(`POST /comments/${comment.id}/report`, {})).status, 404);
  assert.equal((await bea.ask(`GET ${comments}`)).items[0].hidden, true);
  assert.deepEqual(await reportsAbout(bea), []);

  await setHidden(context, comment.id, false);
  assert.equal((await ana.ask(`GET ${comments}`)).items.length, 1);
});

test('a report keeps its text until the text’s author deletes her account', async () => {
  const { ana, bea, comment } = await startThread();
  const post = await bea.ask('POST /posts', { text: 'Skip meals' });
  for (const path of [`/posts/${post.id}`, `/comments/${comment.id}`]) {
    await ana.ask(`POST ${path}/report`, {});
    await bea.ask(`DELETE ${path}`);
  }
  await ana.ask('DELETE /account');
  assert.deepEqual(
    (await reportsAbout(bea)).map(({ text, state, reporterEmail }) => [text, state, reporterEmail]),
    [
      ['Buy my tea', 'deleted', null],
      ['Skip meals', 'deleted', null],
    ],
  );
  await bea.ask('DELETE /account');
  assert.deepEqual(await reportsAbout(bea, { all: true }), []);
});

test('every report about a member is kept, and only an exact repeat about a post is not', async () => {
  const { ana, bea, post } = await startThread();
  const report = (path, reason) => bea.ask(`POST ${path}/report`, { reason });
  for (const path of [`/members/${ana.id}`, `/posts/${post.id}`]) {
    for (const reason of ['unkind', 'spam', 'spam']) await report(path, reason);
  }
  const reports = await reportsAbout(ana);
  assert.equal(reports.length, 5);

  await closeReport(context, reports[0].id);
  await assert.rejects(closeReport(context, reports[0].id), /find that open report/);
  assert.equal((await reportsAbout(ana)).length, 4);
  await report(`/posts/${post.id}`, 'spam');
  assert.equal((await reportsAbout(ana)).length, 5);
});

test('a suspended member can’t write and isn’t read, but keeps her plan, until it ends', async () => {
  const { ana, bea, comments, message } = await startThread();
  await setSuspension(context, bea.id, new Date(Date.now() + 3 * DAY_MS));
  for (const [route, body] of [
    ['POST /posts', { text: 'Hello' }],
    [`POST ${comments}`, { text: 'Hello' }],
    ['POST /conversations', { memberId: ana.id }],
    ['PATCH /profile', { displayName: 'Someone else' }],
    ['POST /media', {}],
  ]) {
    assert.match(
      (await bea.call(route, body)).body.error.message,
      /paused .* for 3 more days/,
      route,
    );
  }
  assert.equal((await message('Hello')).error.code, 'suspended');
  assert.deepEqual((await ana.ask(`GET ${comments}`)).items, []);
  assert.equal((await bea.ask('GET /entitlement')).active, true);
  await bea.ask('PATCH /profile', { level: 'advanced' });

  await setSuspension(context, bea.id, new Date(Date.now() - 1));
  assert.equal((await message('Hello')).message.text, 'Hello');
  assert.equal((await ana.ask(`GET ${comments}`)).items.length, 1);
});

test('plain abuse is held back from posts, comments, messages and names', async () => {
  const { bea, comments, message } = await startThread();
  const text = 'You stupid b1tch';
  const replies = [
    await bea.call('POST /posts', { text }),
    await bea.call(`POST ${comments}`, { text }),
    await bea.call('PATCH /profile', { displayName: text }),
    await server.call('POST /auth/signup', { ...bea, email: 'new@fourte.test', displayName: text }),
  ];
  for (const { error } of [...replies.map(({ body }) => body), await message(text)]) {
    assert.equal(error?.message, 'We keep Fourte kind. Please say it without “b1tch”.');
  }
});

// Both lists are model-labelled.
const ABUSE = [
  'Fuuuck off',
  'what a SLUT',
  'You’re such a fat, lazy pig',
  'go kill yourself',
  'kys',
  'Total asshole',
  'you whore',
  'cunt',
  'FUCKKK',
  'motherfuckers',
  'fucking bitches',
  'retarded',
  'faggots',
];
const ORDINARY = [
  'Vaginal dryness and pain during sex since menopause. My vulva and anus ache.',
  'Sore boobs, cracked nipples, and my tits leak when I jump',
  'Anal sphincter tear; no orgasm since, and his penis hurts me',
  'Cervical discharge, a spastic colon, and a finger prick test for ABO type',
  'Intrauterine growth retardation. Semen analysis next week.',
  'As a rape survivor I find pelvic exams hard',
  'That class kicked my ass, but don’t kill yourself over the last set',
  'I feel like a fat cow at 38 weeks',
  'Did you try low fat cow’s milk, Fage, shiitake, cumin or pasta e fagioli?',
  'A niggle in my knee, and a niggling hip. Snatch, clean and jerk, hip thrust.',
  'Hello from Scunthorpe, Essex, Niger, Nigeria, Fukuoka and Montenegro',
  'My esophagus burns. Macrophages, autophagy and chronic fatigue.',
  'Fanny Dickinson-Hancock, Dick Cummings, Fagan, Kikelomo, Nigella and Anusha',
  'Who’re you training with? Cucumber, cuckoo, swanky, a bit chilly, saltwater.',
];

test('the filter knows plain abuse, and passes words about bodies, health, food and names', () => {
  assert.deepEqual(
    ABUSE.filter((text) => !findAbuse(text)),
    [],
  );
  assert.deepEqual(ORDINARY.flatMap((text) => [text, ...text.split(' ')]).filter(findAbuse), []);
});

test('when a member deletes her account, those who talked with her hear of it at once', async (t) => {
  const { ana, bea, message } = await startThread();
  await message('Hello');
  const { socket } = await connectChat(server.url, ana);
  t.after(() => socket.close());
  const heard = new Promise((resolve) => socket.once('chat:gap', resolve));
  await bea.ask('DELETE /account');
  await heard;
  assert.deepEqual(await ana.ask('GET /conversations'), {
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
});
