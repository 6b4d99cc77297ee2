import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { MINUTE_MS } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { addBluetoothStrap } from '../support/bluetoothStrap.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, fill, see, seeNo } from '../support/page.js';
import { storedRecords, storeRecords } from '../support/records.js';
import { finishAndLog, playClass } from '../support/training.js';

const CLASS_PATH = '/app/classes/squat-school';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const tile = (page, reading) => byRole(page, 'img', new RegExp(`^Heart rate, ${reading}`));

async function openAsSubscriber({ answers, ...options } = {}) {
  const member = await app.signUp({ subscribed: true, answers });
  return { member, page: await app.open({ member, ...options }) };
}

const onlyRecord = (member, kind) =>
  eventually(async () => {
    const records = await storedRecords(member, kind);
    assert.equal(records.length, 1);
    return records[0];
  });

test('check 11: with a Myzone belt the Player shows her rate, and the log keeps it with her points', async () => {
  const { member, page } = await openAsSubscriber({ path: '/settings' });
  await button(page, /^Heart rate/).click();
  await button(page, 'Link Myzone belt').click();
  await fill(page, { 'Birth year': String(new Date().getFullYear() - 35) });
  await button(page, 'Continue').click();
  assert.equal((await onlyRecord(member, 'device')).kind, 'myzone');

  await page.clock.install();
  await page.goto(CLASS_PATH);
  await playClass(page);
  await page.clock.runFor(MINUTE_MS);
  await see(tile(page, '1\\d\\d, (Steady|Strong|Peak)'));
  await finishAndLog(page);

  const { avgHr, myzoneEffortPts } = await onlyRecord(member, 'workoutLog');
  assert.ok(avgHr >= 130 && avgHr <= 160, `${avgHr} bpm`);
  assert.ok(myzoneEffortPts >= 3, `${myzoneEffortPts} points`);
});

test('a Bluetooth strap’s average lasts through a dropped signal and a reload', async () => {
  const { member, page } = await openAsSubscriber({ answers: { birthYear: 1990 } });
  const strap = await addBluetoothStrap(page);
  const connect = () => button(page, 'Connect your heart rate monitor').click();
  await page.clock.install();
  await page.goto('/app/settings/monitors');
  await button(page, 'Link Bluetooth monitor').click();
  await see(button(page, 'Unlink Bluetooth monitor'));

  await page.goto(CLASS_PATH);
  await playClass(page);
  await connect();
  await strap.send([0, 120], [0, 0], [0x04, 255]);
  await see(tile(page, 120));
  await strap.setInRange(false);
  await page.clock.runFor(10_001);
  await see(tile(page, 'no signal'), '—');
  await strap.setInRange(true);
  await strap.send([0x01, 140, 0]);
  await see(tile(page, 140));

  await button(page, 'Leave class').click();
  await button(page, 'Keep for later').click();
  await page.goto(`${CLASS_PATH}/play`);
  await connect();
  await strap.send([0, 160]);
  await finishAndLog(page);
  assert.equal((await onlyRecord(member, 'workoutLog')).avgHr, 140);
  await onlyRecord(member, 'device');
  await strap.untilDisconnected();
});

test('a browser without Bluetooth says so, and its Player has no tile for her phone’s strap', async () => {
  const { member, page } = await openAsSubscriber();
  const linkedAt = new Date().toISOString();
  await storeRecords(member, 'device', [{ kind: 'ble_hr', externalId: 'C4:7C:8D', linkedAt }]);
  await page.addInitScript(() => delete Navigator.prototype.bluetooth);
  await page.goto('/app/settings/monitors');
  await see(page, 'Linked on another device');
  await see(page, 'This browser can’t use Bluetooth.');
  assert.equal(await button(page, 'Link Bluetooth monitor').count(), 0);
  await page.goto(CLASS_PATH);
  await playClass(page);
  assert.equal(await tile(page, '').count(), 0);
});

test('the cast button shows while the browser sees a TV, and opens its list', async () => {
  const { page } = await openAsSubscriber();
  await page.addInitScript(() => {
    Object.assign(RemotePlayback.prototype, {
      watchAvailability: async (callback) => void (window.setTvInReach = callback),
      async prompt() {
        const state = this.state === 'connected' ? 'disconnected' : 'connected';
        Object.defineProperty(this, 'state', { value: state, configurable: true });
        this.dispatchEvent(new Event(state.replace(/ed$/, '')));
      },
    });
  });
  await page.goto(CLASS_PATH);
  await playClass(page);
  assert.equal(await button(page, 'Cast to a TV').count(), 0);

  await page.evaluate(() => window.setTvInReach(true));
  await button(page, 'Cast to a TV').click();
  await see(button(page, 'Finish'));
  await button(page, 'Stop casting').click();
  await page.evaluate(() => window.setTvInReach(false));
  await seeNo(button(page, 'Cast to a TV'));
});

test('Add to calendar gives an .ics file at her local time, in which the class’s text stays text', async () => {
  const { page } = await openAsSubscriber({ timezoneId: 'Asia/Kolkata' });
  await page.route(`${app.url}/classes/squat-school`, async (route) => {
    const lesson = await (await route.fetch()).json();
    const text = { title: 'Legs, glutes; café 💪', description: 'Go\r\nEND:VEVENT\rX-A:b' };
    await route.fulfill({ json: { ...lesson, ...text } });
  });
  await page.goto(CLASS_PATH);
  // The lengths come with the class's moves, and push the button down.
  await see(byRole(page, 'radio', '15 min'));
  await button(page, 'Add to calendar').click();
  await fill(page, { Day: '2020-06-15', Time: '' });
  await see(page, /^Choose .* or later\.$/);
  await button(page, 'Add').click();
  await see(page, 'Choose a time.');

  await fill(page, { Day: `${new Date().getFullYear() + 1}-06-15`, Time: '18:30' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add').click(),
  ]);
  await see(page, 'Open the downloaded file');
  assert.equal(download.suggestedFilename(), 'fourte-class.ics');
  const file = (await readFile(await download.path(), 'utf8')).replaceAll('\r\n ', '');
  assert.match(file, /^DTSTART:\d{6}15T130000Z\r\nDTEND:\d{6}15T132000Z$/m);
  assert.match(file, /^SUMMARY:Fourte: Legs\\, glutes\\; café 💪$/m);
  assert.match(file, /^DESCRIPTION:Go\\nEND:VEVENT\\nX-A:b\\n\\nhttp.*\/squat-school$/m);
});
