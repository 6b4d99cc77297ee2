import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { say, startPair } from '../support/chat.js';
import { classOf, moveOf } from '../support/content.js';
import { uploadPhoto } from '../support/photos.js';
import { changeOf, logOf, storeRecords } from '../support/records.js';
import { startServer } from '../support/server.js';

const server = await startServer({ content: { moves: [moveOf()], classes: [classOf()] } });
after(server.close);

async function linesOf(member, name) {
  const reply = await fetch(`${server.url}/account/export/${name}`, {
    headers: { Authorization: `Bearer ${member.accessToken}` },
  });
  assert.equal(reply.headers.get('Content-Type'), 'text/csv; charset=utf-8');
  return Buffer.from(await reply.arrayBuffer())
    .toString()
    .split('\r\n');
}

test('her export holds all of hers, and no secret or other member’s data', async () => {
  const { ana, bea, conversationId } = await startPair(server);
  const [removed] = await storeRecords(ana, 'workoutLog', Array(451).fill(logOf({ note: 'Hers' })));
  await ana.ask('POST /sync', {
    changes: [changeOf('workoutLog', null, { id: removed, deleted: true })],
  });
  await storeRecords(bea, 'workoutLog', [logOf({ note: 'Not hers' })]);
  await server.context.db.Record.create({
    ...changeOf('kindOfTheFuture', { answer: 42 }, { id: randomUUID(), deleted: false }),
    memberId: ana.id,
    revision: 1,
  });
  const post = await ana.ask('POST /posts', { text: 'Day one', photoUrl: await uploadPhoto(ana) });
  await ana.ask(`POST /posts/${post.id}/comments`, { text: 'Thanks' });
  await ana.ask(`PUT /posts/${post.id}/like`);
  await say(server.url, ana, conversationId, 'Hello');
  await say(server.url, bea, conversationId, 'Hi');
  await ana.ask(`POST /members/${bea.id}/report`, { reason: 'spam' });
  await ana.ask('POST /blocks', { memberId: bea.id });

  const data = await ana.ask('GET /account/export');
  const valuesOf = (list, field) => data[list].map((row) => row[field]);
  assert.deepEqual(data.profile, await ana.ask('GET /profile'));
  assert.equal(new Set(data.records.workoutLog.map(({ id }) => id)).size, 450);
  assert.equal(data.records.kindOfTheFuture[0].answer, 42);
  assert.deepEqual(
    ['posts', 'comments', 'messages'].map((list) => valuesOf(list, 'text')),
    [['Day one'], ['Thanks'], ['Hello', 'Hi']],
  );
  assert.deepEqual(valuesOf('purchases', 'productId'), ['monthly']);
  assert.deepEqual(valuesOf('likes', 'postId'), [post.id]);
  assert.deepEqual(valuesOf('blocks', 'blockedId'), [bea.id]);
  assert.deepEqual(valuesOf('reports', 'reason'), ['spam']);
  assert.equal((await fetch(data.photos[0].url)).status, 200);
  for (const secret of ['Not hers', bea.email, '$argon2', 'sandbox-']) {
    assert.ok(!JSON.stringify(data).includes(secret), secret);
  }
});

test('her spreadsheets are by date and in her units, and her text stays text', async () => {
  const member = await server.signUp({ answers: { units: 'imperial' } });
  const { store } = WEIGHT_UNITS.imperial;
  const loads = [
    { exercise: moveOf().id, kg: store(15), reps: 12 },
    { exercise: 'swing', name: 'Swing', kg: store(20), reps: 0, seconds: 40 },
  ];
  await storeRecords(member, 'workoutLog', [
    logOf({ day: '2027-01-06', minutes: 20, rpe: 6, loads, note: '=1+1;"so"\ngood 💪' }),
    logOf({
      day: '2027-01-04',
      minutes: 30,
      rpe: null,
      loads: [],
      classId: null,
      activity: 'walk',
    }),
  ]);
  await storeRecords(member, 'measurement', [{ date: '2027-01-04', weightKg: store(141.5) }]);

  assert.deepEqual((await linesOf(member, 'workouts.csv')).slice(1), [
    '"2027-01-04","Walk",30,,"",,,',
    `"2027-01-06","Squat School",20,6,"Goblet squat 15 lb × 12, Swing 20 lb × 40 sec",,,"'=1+1;""so""\ngood 💪"`,
    '',
  ]);
  assert.deepEqual(await linesOf(member, 'measurements.csv'), [
    '\ufeff"Date","Weight (lb)","Waist (in)","Hips (in)"',
    '"2027-01-04",141.5,,',
    '',
  ]);
});
