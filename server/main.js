import path from 'node:path';
import { createServer } from './createServer.js';
import { serveWebApp } from './http/webApp.js';
import { closeOnSignal, runCommand } from './lifecycle.js';
import { createLog } from './services/log.js';
import { createMediaFolder } from './services/mediaFolder.js';
import { createSmtpMailer } from './services/smtpMailer.js';
import { readEnvironment, readMediaDir, readSettings, SERVER_VARIABLES } from './settings.js';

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
  log.info(`Fourte is at ${settings.publicUrl}/app/`);
});
