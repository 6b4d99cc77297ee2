import path from 'node:path';
import { createServer } from './createServer.js';
import { serveWebApp } from './http/webApp.js';
import { closeOnSignal, runCommand } from './lifecycle.js';
import { createLog } from './services/log.js';
import { createMediaFolder } from './services/mediaFolder.js';
import { createSmtpMailer } from './services/smtpMailer.js';
import { readEnvironment, readMediaDir, readSettings, SERVER_VARIABLES } from './settings.js';

const SECURE_TO_BROWSERS = /^https:|^http:\/\/(localhost|127\.0\.0\.1)(:|$)/;

await runCommand(async () => {
  const environment = readEnvironment();
  const settings = readSettings(environment, [
    ...SERVER_VARIABLES,
    'SMTP_URL',
    'MAIL_FROM',
    'MEDIA_DIR',
  ]);
  const log = createLog();
  const server = await createServer({
    settings,
    log,
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    media: createMediaFolder(readMediaDir(environment)),
    webApp: serveWebApp(path.join(import.meta.dirname, '../dist')),
  });
  closeOnSignal(server.close);
  if (!SECURE_TO_BROWSERS.test(settings.publicUrl)) {
    log.warn('PUBLIC_URL isn’t https, so the web app won’t work. See docs/production.md.');
  }
  log.info(`Fourte is at ${settings.publicUrl}/app/`);
});
