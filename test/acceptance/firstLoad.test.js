import { after, afterEach, test } from 'node:test';
import { startApp } from '../support/app.js';
import { button, byRole, field, see } from '../support/page.js';

const MEMBER_SCRIPTS = ['**/__common-*.js', '**/MemberNavigation-*.js'];
const NOT_LOADED = 'We couldn’t load this screen. Check your connection and try again.';

const app = await startApp({ samples: false });
after(app.close);
afterEach(app.closePages);

const newVisitor = async () => (await app.open()).context().newPage();

for (const script of MEMBER_SCRIPTS) {
  test(`Welcome doesn’t wait for ${script}, and the form that she opens meanwhile follows it`, async () => {
    const page = await newVisitor();
    const held = [];
    await page.route(script, (route) => held.push(route));
    await page.goto('/app/', { waitUntil: 'commit' });
    await button(page, 'Create account').click();
    await see(page.getByRole('progressbar'));

    await held[0].continue();
    await see(field(page, 'Password'));
  });

  test(`a visitor whose connection drops ${script} is told, and can try again`, async () => {
    const page = await newVisitor();
    await page.route(script, (route) => route.abort());
    await page.goto('/app/sign-up');
    await see(page, NOT_LOADED);

    await page.unrouteAll();
    await button(page, 'Retry').click();
    await see(field(page, 'Password'));
  });

  test(`a member whose connection drops ${script} is told, and can try again`, async () => {
    const page = await app.open({ member: await app.signUp() });
    await page.route(script, (route) => route.abort());
    await page.reload();
    await see(page, NOT_LOADED);

    await page.unrouteAll();
    await button(page, 'Try again').click();
    await see(byRole(page, 'heading', 'Today'));
  });
}
