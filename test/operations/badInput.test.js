import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { connectChat } from '../support/chat.js';
import { formOf, pictureOf } from '../support/photos.js';
import { changeOf, logOf } from '../support/records.js';
import { makeCall, prepareCall, routesOf, SOCKET_EVENTS } from '../support/routeCalls.js';
import { draftAfter } from '../support/workouts.js';
import { startWorld } from '../support/world.js';

const world = await startWorld(2);
after(() => world.close());
beforeEach(() => world.context.db.query('DELETE FROM rate_limits'));

const TRIES_PER_ROUTE = 100;

const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 4180, numRuns });

const BAD_TEXTS = [
  ...[
    '',
    ' ',
    'a\0b',
    "'; --",
    '$1',
    '__proto__',
    'constructor',
    '-1',
    '9'.repeat(15),
    '9'.repeat(30),
  ],
  ...[
    '00000000-0000-4000-8000-000000000000',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '❤️'.repeat(600),
  ],
  ...sample(fc.string({ unit: 'binary' }), 3),
];
const BAD_VALUES = [
  ...BAD_TEXTS,
  ...[undefined, null, true, -1, 0.5, 2 ** 31, 1e308, '\ud83d', [], [null], ['a\0b'], {}],
  JSON.parse('{"__proto__": 1, "constructor": 1, "toString": 1, "length": 1e9}'),
  ...sample(fc.jsonValue(), 5),
];

/** Copies of `value`, with each bad value in place of the whole or of one part, at any depth. */
function spoiled(value) {
  const parts = value && typeof value === 'object' ? Object.entries(value) : [];
  const withPart = (key, part) => Object.assign(structuredClone(value), { [key]: part });
  return [
    ...BAD_VALUES,
    ...parts
      .slice(0, Array.isArray(value) ? 1 : undefined)
      .flatMap(([key, part]) => spoiled(part).map((bad) => withPart(key, bad))),
  ];
}

function assertHandled({ error }, input) {
  if (!error) return;
  const about = `${JSON.stringify(input)?.slice(0, 300)} got ${JSON.stringify(error)}`;
  assert.ok(!['failed', 'unavailable'].includes(error.code), about);
  assert.match(error.message, /^(?!Invalid).{8,200}$/, about);
}

async function tryEach(route, changes) {
  const call = await prepareCall(world, route);
  const all = changes(call);
  const count = Math.min(all.length, TRIES_PER_ROUTE);
  const [chosen] = sample(fc.subarray(all, { minLength: count, maxLength: count }), 1);
  await Promise.all(
    chosen.map(async (change) => {
      const { body } = await makeCall(world, route, { ...call, ...change });
      assertHandled(body ?? {}, change);
    }),
  );
}

const BAD_IDS = [...BAD_TEXTS.map(encodeURIComponent), '%', '%ED%A0%BD'];
const BAD_QUERIES = [
  'cursor=%00',
  'cursor=1&cursor=2',
  `cursor=${2 ** 31}`,
  `cursor=${'9'.repeat(19)}`,
  '%',
];

for (const route of routesOf(world)) {
  test(route, () =>
    tryEach(route, ({ id, body }) => [
      ...(id ? BAD_IDS.map((bad) => ({ id: bad })) : []),
      ...(body ? spoiled(body).map((bad) => ({ body: bad })) : []),
      ...BAD_QUERIES.map((query) => ({ query: `?${query}` })),
    ]),
  );
}

test('POST /media, with damaged files', async () => {
  const photo = await pictureOf().jpeg().toBuffer();
  const files = [
    ...sample(fc.uint8Array(), 5),
    ...sample(fc.nat(photo.length), 10).map((length) => photo.subarray(0, length)),
  ];
  await tryEach('POST /media', () => files.map((bytes) => ({ body: formOf(bytes) })));
});

test('POST /sync, with bad data in every kind of record', async () => {
  const time = '2027-01-04T09:00:00Z';
  const loads = [{ exercise: 'goblet-squat', kg: 10, reps: 12, targetReps: 12 }];
  for (const [kind, data] of Object.entries({
    workoutLog: logOf({ loads, note: 'Good', avgHr: 130 }),
    workoutDraft: { ...draftAfter([0, 90]), sets: { 130: loads[0] }, answers: { note: 'Good' } },
    measurement: { date: '2027-01-04', weightKg: 64.2, waistCm: 70 },
    shoppingItem: { name: 'Oats', qty: '1', checked: false, recipeId: 'recipe-0' },
    enrollment: {
      programId: 'program-0',
      startDate: '2027-01-04',
      starts: [{ at: time, day: '2027-01-04' }],
      state: 'active',
    },
    savedClass: { classId: 'class-0' },
    device: { kind: 'ble_hr', externalId: 'strap', name: 'Strap', linkedAt: time },
  })) {
    const changes = [data, ...spoiled(data)].map((each) => changeOf(kind, each));
    for (let start = 0; start < changes.length; start += 200) {
      const { rejected } = await world.ana.ask('POST /sync', {
        changes: changes.slice(start, start + 200),
      });
      assert.notEqual(rejected[0].id, changes[0].id);
      for (const error of rejected) assertHandled({ error }, kind);
    }
  }
});

for (const [event, inputFor] of Object.entries(SOCKET_EVENTS)) {
  test(event, async (t) => {
    const { socket } = await connectChat(world.url, world.ana);
    t.after(() => socket.close());
    socket.emit(event);
    for (const input of [...spoiled(inputFor(world)), Buffer.from('bytes')]) {
      assertHandled(await socket.emitWithAck(event, input), input);
    }
  });
}

test('a socket’s token', async () => {
  for (const accessToken of BAD_VALUES) {
    await assert.rejects(connectChat(world.url, { accessToken }), {
      message: 'Please sign in again.',
    });
  }
});
