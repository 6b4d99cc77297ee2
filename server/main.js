import path from 'node:path';
import { createServer } from './createServer.js';
import { serveWebApp } from './http/webApp.js';
import { closeOnSignal, runCommand } from './lifecycle.js';
import { createLog } from './services/log.js';
import { createMediaFolder } from './services/mediaFolder.js';
import { createSmtpMailer } from './services/smtpMailer.js';
import { readEnvironment, readSettings, requireVariables } from './settings.js';

await runCommand(async () => {
  const environment = readEnvironment();
  requireVariables(environment, [
    'DATABASE_URL',
    'TOKEN_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'MEDIA_DIR',
    'PUBLIC_URL',
  ]);
  const settings = readSettings(environment);
  const log = createLog();
  const server = await createServer({
    settings,
    log,
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    media: createMediaFolder(environment.MEDIA_DIR),
    webApp: serveWebApp(path.join(import.meta.dirname, '../dist')),
  });
  closeOnSignal(server.close);
  log.info(`Fourte is at ${settings.publicUrl}/app/`);
});
