import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import fc from 'fast-check';
import { LOSING_REPLIES, startDevice, WORKING } from '../support/device.js';
import { startServer } from '../support/server.js';

const ITEMS = [randomUUID(), randomUUID()];
const RUNS = { seed: 4180, numRuns: 20 };

let time = Date.now();
const now = () => time;
const server = await startServer({ now });
after(() => server.close());

const clockError = fc.constantFrom(0, -HOUR_MS, HOUR_MS, -400 * DAY_MS, 400 * DAY_MS);
const clockErrors = fc.tuple(clockError, clockError, clockError);
const stepsOf = (...acts) =>
  fc.array(
    fc.record({
      act: fc.constantFrom(
        'edit',
        'edit',
        'remove',
        'sync',
        'loseReply',
        'editInFlight',
        'relaunch',
        ...acts,
      ),
      deviceIndex: fc.nat(2),
      itemIndex: fc.nat(ITEMS.length - 1),
      errorMs: clockError,
    }),
    { minLength: 15, maxLength: 30 },
  );

const quantitiesOn = (device) =>
  new Map(device.records.list('shoppingItem').map(({ id, qty }) => [id, qty]));

/** Plays the steps on her three devices and syncs them all. `lastWrites` is what she last did to each item. */
async function play(errors, steps) {
  const member = await server.signUp({ answers: null });
  const devices = await Promise.all(
    errors.map(async (clockErrorMs) => {
      const device = Object.assign(await startDevice(server.url, { member, now }), {
        clockErrorMs,
      });
      await device.sync();
      return device;
    }),
  );
  const lastWrites = new Map();

  for (const [index, { act, deviceIndex, itemIndex, errorMs }] of steps.entries()) {
    const [device, id] = [devices[deviceIndex], ITEMS[itemIndex]];
    const acts = {
      edit() {
        lastWrites.set(id, `step ${index}`);
        return device.records.save('shoppingItem', [{ id, name: 'Oats', qty: lastWrites.get(id) }]);
      },
      remove() {
        lastWrites.delete(id);
        return device.records.remove('shoppingItem', [id]);
      },
      sync: device.sync,
      relaunch: device.launch,
      async loseReply() {
        device.network = LOSING_REPLIES;
        await assert.rejects(device.sync());
        device.network = WORKING;
      },
      editInFlight: () =>
        Promise.all([
          device.holdReplyFrom('/sync').then((release) => acts.edit().then(release)),
          device.sync(),
        ]),
      changeClock() {
        device.clockErrorMs = errorMs;
      },
    };
    time += MINUTE_MS;
    await acts[act]();
  }

  for (const device of [...devices, ...devices]) await device.sync();
  for (const device of devices) assert.deepEqual(device.records.unsynced(), []);
  return { member, devices, lastWrites };
}

test('devices with wrong clocks, lost replies and edits in flight end on her last write', () =>
  fc.assert(
    fc.asyncProperty(clockErrors, stepsOf(), async (errors, steps) => {
      const { devices, lastWrites } = await play(errors, steps);
      for (const device of devices) assert.deepEqual(quantitiesOn(device), lastWrites);
    }),
    RUNS,
  ));

test('devices whose clocks also jump about end on what a new device gets', () =>
  fc.assert(
    fc.asyncProperty(clockErrors, stepsOf('changeClock'), async (errors, steps) => {
      const { member, devices } = await play(errors, steps);
      const newDevice = await startDevice(server.url, { member, now });
      await newDevice.sync();
      for (const device of devices) assert.deepEqual(quantitiesOn(device), quantitiesOn(newDevice));
    }),
    RUNS,
  ));
