import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { serveWebApp } from '@fourte/server/http/webApp';
import { DEV_WEB_BUILD } from '../../scripts/exportApp.js';
import { startApp } from '../support/app.js';
import { backUpServer, needsPgTools } from '../support/backup.js';
import { eventually } from '../support/eventually.js';
import { button, field, see, signInAs } from '../support/page.js';
import { logOf, storedRecords, storeRecords } from '../support/records.js';
import { startServer } from '../support/server.js';

const app = await startApp({ samples: false });
after(app.close);
afterEach(app.closePages);

for (const chunk of ['__common', 'secondLoad']) {
  test(`a first visit that a deploy cuts off before ${chunk} loads the new release by itself`, async () => {
    const page = await (await app.open()).context().newPage();
    // The release before: its first script has another name, and that chunk is gone.
    await page.route(
      '**/app/sign-up',
      async (route) => {
        const response = await route.fetch();
        await route.fulfill({
          response,
          body: (await response.text()).replace('.js" defer', '.js?old" defer'),
        });
      },
      { times: 1 },
    );
    let loads = 0;
    page.on('request', (request) => (loads += Number(request.isNavigationRequest())));
    await page.route(`**/${chunk}-*.js`, (route) =>
      loads === 1 ? route.fulfill({ status: 404 }) : route.continue(),
    );
    await page.goto('/app/sign-up');
    await see(field(page, 'Password'));
    assert.doesNotMatch(await page.content(), /\?old/);
  });
}

test(
  'a restore that also loses her session costs her a sign-in, and no workout',
  needsPgTools,
  async (t) => {
    const parts = { webApp: serveWebApp(DEV_WEB_BUILD) };
    const server = await startServer(parts);
    t.after(() => server.close());
    const member = await server.signUp();
    const restore = await backUpServer(server, parts);
    await storeRecords(member, 'workoutLog', [logOf({ minutes: 23 })]);
    const page = await app.open({ member, baseURL: server.url });
    await see(page, /23\s*\/ 180 min/);

    await page.goto('about:blank');
    await restore();
    await Promise.all([page.waitForResponse('**/auth/leftovers'), page.goto('/app/')]);
    await see(button(page, 'Create account'));
    await signInAs(page, member);
    await eventually(async () =>
      assert.equal((await storedRecords(member, 'workoutLog'))[0].minutes, 23),
    );
  },
);
