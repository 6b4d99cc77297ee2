import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIFE_STAGE_REMOVAL } from '@fourte/rules/profile/trainingAnswers';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.close());

test('her life stage is stored as she gave it, stays private, and is removed whole', async () => {
  const [ana, bea] = await Promise.all([server.signUp(), server.signUp()]);
  const before = await ana.ask('GET /profile');
  const answers = {
    goEasyOn: ['pregnancy'],
    dueDate: '2027-08-01',
    birthDate: '2025-02-28',
    hadCesarean: true,
  };
  assert.deepEqual(await ana.ask('PATCH /profile', answers), { ...before, ...answers });
  assert.doesNotMatch(
    JSON.stringify(await bea.ask(`GET /members/${ana.id}`)),
    /pregnan|2027-08-01/,
  );
  await ana.ask('PATCH /profile', LIFE_STAGE_REMOVAL);
  assert.deepEqual(await ana.ask('GET /profile'), { ...before, answeredLifeStage: true });
});

test('changes that arrive together from several devices all hold, and a repeat adds nothing', async () => {
  const member = await server.signUp();
  const changes = [
    { displayName: 'Zoë' },
    { units: 'imperial' },
    { added: { goEasyOn: ['pregnancy'] } },
    { added: { goEasyOn: ['back'], dumbbellsKg: [8] } },
    { added: { dumbbellsKg: [8] }, removed: { dumbbellsKg: [12] } },
  ];
  await Promise.all(changes.map((change) => member.ask('PATCH /profile', change)));
  const { displayName, units, goEasyOn, dumbbellsKg } = await member.ask('GET /profile');
  assert.deepEqual(
    [displayName, units, goEasyOn.sort(), dumbbellsKg],
    ['Zoë', 'imperial', ['back', 'pregnancy'], [6, 8, 10]],
  );
});

test('a bad profile gets a message at each field, and nothing stored changes', async () => {
  const member = await server.signUp();
  const before = await member.ask('GET /profile');
  const bad = {
    birthDate: '2027-02-30',
    daysPerWeek: 6,
    dumbbellsKg: [-2],
    equipment: ['kettlebell'],
    usualMinutes: 17,
  };
  const { status, body } = await member.call('PATCH /profile', { goal: 'tone', ...bad });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.error.fields).sort(), Object.keys(bad));
  assert.deepEqual(await member.ask('GET /profile'), before);
});
