import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { judgeFit } from '@fourte/rules/classes/fit';
import { USUAL_ANSWERS } from '../support/client.js';
import { classOf, moveOf } from '../support/content.js';
import { startServer } from '../support/server.js';

const server = await startServer({ content: { moves: [moveOf()], classes: [classOf()] } });
const member = await server.signUp({ subscribed: true });
after(() => server.close());

const previewOf = async (classId) =>
  (await member.ask('GET /classes')).find(({ id }) => id === classId);

async function problemsOf(content) {
  const { problems } = await server.publish(content).then(assert.fail, (error) => error);
  return problems.map(({ field, message }) => `${field}: ${message}`);
}

test('options may name moves that come later, and are sent as whole moves', async () => {
  await server.publish({
    moves: [
      moveOf({ id: 'push-up', easier: 'Wall-Push-Up', swaps: ['goblet-squat'] }),
      moveOf({
        id: 'wall-push-up',
        name: 'Wall push-up',
        clip: 'clips/wall.mp4',
        howTo: ['Step back.'],
        easier: null,
      }),
    ],
    classes: [
      classOf({
        id: 'pressing',
        moves: [{ ...classOf().moves[0], moveId: 'push-up', tempo: 'Slow' }],
      }),
    ],
  });
  const [{ move, tempo }] = (await member.ask('GET /classes/pressing')).moves;
  assert.deepEqual(
    [tempo, move.easier.name, move.easier.howTo, move.swaps[0].name],
    ['Slow', 'Wall push-up', ['Step back.'], 'Goblet squat'],
  );
  assert.match(move.easier.clipUrl, /\/media\/clips\/wall\.mp4$/);

  const listed = await member.ask('GET /moves');
  assert.equal(listed.find(({ id }) => id === move.harder.id).name, 'Pause squat');
});

test('the import names an option or exercise that is missing, and a move that is its own option', async () => {
  assert.deepEqual(
    await problemsOf({
      moves: [moveOf({ harder: 'pistol', swaps: ['goblet-squat'] })],
      classes: [classOf({ moves: undefined, exercises: ['lunge'] })],
    }),
    [
      'swaps.0: A move can’t be its own option.',
      'harder: There is no move "pistol".',
      'exercises.0: There is no move "lunge".',
    ],
  );
  assert.match(
    (await problemsOf({ classes: [classOf({ demands: [] })] }))[0],
    /^demands: This is for a class without timed moves/,
  );
});

test('a class without timings is sent with its tags and exercises', async () => {
  const fields = { id: 'untimed', moves: undefined, tags: ['Travel'], exercises: ['goblet-squat'] };
  await server.publish({ classes: [classOf(fields)] });
  const { moves, exercises, tags, isTimed, shorterMin } = await member.ask('GET /classes/untimed');
  assert.deepEqual(
    [moves, exercises[0].name, tags, isTimed, shorterMin],
    [[], 'Goblet squat', ['travel'], false, {}],
  );
  const pregnant = { ...USUAL_ANSWERS, goEasyOn: ['pregnancy'] };
  assert.equal(judgeFit(await previewOf('untimed'), pregnant).verdict, 'unknown');
});

test('only a replay may run over 45 minutes, and to 120 at most', async () => {
  const replayOf = (durationMin, isReplay) => ({
    classes: [classOf({ id: 'long', durationMin, isReplay })],
  });
  assert.match((await problemsOf(replayOf(46)))[0], /5 to 45\. With "isReplay": true/);
  assert.match((await problemsOf(replayOf(121, true)))[0], /5 to 120/);
  await server.publish(replayOf(120, true));
  assert.equal((await previewOf('long')).durationMin, 120);
});

test('a move of the first release has unknown newer demands until the instructor checks them', async () => {
  await server.context.db.Move.update(
    { fromFirstRelease: true },
    { where: { id: 'goblet-squat' } },
  );
  async function verdictAfterImporting(fields) {
    await server.publish({ moves: [moveOf(fields)] });
    return judgeFit(await previewOf('squat-school'), { ...USUAL_ANSWERS, goEasyOn: ['shoulders'] })
      .verdict;
  }
  assert.equal(await verdictAfterImporting(), 'unknown');
  assert.equal(await verdictAfterImporting({ demandsChecked: true }), 'fits');
  assert.equal(await verdictAfterImporting({ demands: ['loaded_bending'] }), 'fits');
});

test('a class of the first release is listed with its shorter lengths', async () => {
  const moves = ['Warm-up', 'Legs', 'Arms', 'Cool-down'].map((section, index) => ({
    section,
    moveId: 'goblet-squat',
    startSec: index * 300,
    lengthSec: 300,
  }));
  await server.publish({ classes: [classOf({ id: 'older', moves })] });
  await server.context.db.Class.update({ shorterMin: null }, { where: { id: 'older' } });
  assert.deepEqual((await previewOf('older')).shorterMin, { 15: 15 });
});

test('her choice of move reaches her other devices', async () => {
  const data = { moveId: 'goblet-squat', optionId: 'goblet-squat--easier', day: '2027-01-07' };
  const change = {
    kind: 'moveChoice',
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    data,
  };
  await member.ask('POST /sync', { changes: [change] });
  assert.deepEqual((await member.ask('POST /sync', {})).changes[0].data, data);
});
