import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLog } from '@fourte/server/services/log';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, see } from '../support/page.js';

const logged = [];
const log = createLog({ destination: { write: (line) => logged.push(JSON.parse(line)) } });
const app = await startApp({ samples: false, log });
after(app.close);

test('a crashed screen is reported without her data, and a stored reply can’t keep it broken', async () => {
  const member = await app.signUp();
  const page = await app.open({ member });
  await page.route(`${app.url}/blocks`, (route) => route.fulfill({ json: [null] }), { times: 1 });
  await page.goto('/app/settings/blocked');

  await eventually(() => assert.ok(logged.some(({ crash }) => crash)));
  const { frames, ...crash } = logged.find((line) => line.crash).crash;
  assert.deepEqual(crash, { screen: 'BlockedMembers', platform: 'web', errorName: 'TypeError' });
  assert.match(frames[0], /^secondLoad-\w+\.js:\d+:\d+$/);

  await button(page, 'Try again').click();
  await see(page.getByRole('heading', { name: 'Blocked members', level: 1 }));
});

test('a report has no room for free text', async () => {
  const report = {
    screen: 'Today',
    platform: 'web',
    errorName: 'Error',
    frames: ['ana@fourte.test'],
  };
  assert.equal((await app.call('POST /crashes', report)).status, 400);
});
