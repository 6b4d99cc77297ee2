import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { backUpServer, needsPgTools } from '../support/backup.js';
import { LOSING_REPLIES, startDevice, WORKING } from '../support/device.js';
import { logOf } from '../support/records.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.close());

const save = (device, note, id = randomUUID()) =>
  device.records
    .save('workoutLog', [{ id, ...logOf({ note }) }])
    .then(device.sync)
    .then(() => id);

const notesOn = (device) =>
  device.records
    .list('workoutLog')
    .map(({ note }) => note)
    .sort();

for (const isTabletFirst of [false, true]) {
  test(
    `her phone gives back what a restore lost${isTabletFirst ? ', after her tablet has written' : ''}`,
    needsPgTools,
    async () => {
      const member = await server.signUp();
      const startOne = () => startDevice(server.url, { member });
      const [phone, tablet] = [await startOne(), await startOne()];
      const [editedId, deletedId] = [await save(phone, 'unedited'), await save(phone, 'deleted')];
      await tablet.sync();
      const restore = await backUpServer(server);

      for (const note of '12345') await save(phone, note);
      await save(phone, 'edited', editedId);
      await phone.records.remove('workoutLog', [deletedId]).then(phone.sync);
      await restore();

      if (isTabletFirst) await save(tablet, 'edited later', editedId);
      phone.network = LOSING_REPLIES;
      await assert.rejects(phone.sync());
      phone.network = WORKING;
      for (const device of [phone, tablet, await startOne()]) {
        await device.sync();
        assert.deepEqual(notesOn(device), [...'12345', isTabletFirst ? 'edited later' : 'edited']);
        assert.deepEqual(device.records.unsynced(), []);
      }
    },
  );
}

test('without a restore, a device whose last record was edited elsewhere resends nothing', async () => {
  const member = await server.signUp();
  const phone = await startDevice(server.url, { member });
  const id = await save(phone, 'first');
  const { cursor } = await member.ask('POST /sync', {});
  await save(phone, 'second', id);
  assert.equal((await member.ask('POST /sync', { cursor })).resendAll, false);
});
