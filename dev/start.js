import { closeOnSignal, runCommand } from '@fourte/server/lifecycle';
import { createDevServer } from './createDevServer.js';
import { createDatabaseIfMissing } from './databases.js';
import { readDevEnvironment } from './environment.js';
import { prepareExpo } from './expoDevServer.js';
import { keepLiveScheduleCurrent } from './seed/live.js';
import { seedOnce } from './seed/seedOnce.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

await runCommand(async () => {
  const environment = readDevEnvironment();
  await createDatabaseIfMissing(environment.DATABASE_URL);
  const expo = process.argv.includes('--server-only')
    ? null
    : await prepareExpo(environment.PUBLIC_URL);
  const server = await createDevServer(environment, { webApp: expo?.proxy });
  closeOnSignal(() => Promise.all([expo?.stop(), server.close()]));
  await Promise.all([seedOnce(server.context), expo?.start()]);
  await keepLiveScheduleCurrent(server.context);

  console.log(`\nFourte is at ${environment.PUBLIC_URL}${expo ? '/app/' : ''}`);
  console.log(`Test logins, each with the password ${TEST_PASSWORD}:`);
  for (const { email, about } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(24)}${about}`);
  }
});
