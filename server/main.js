import path from 'node:path';
import { createServer } from './createServer.js';
import { serveWebApp } from './http/webApp.js';
import { closeOnSignal, runCommand } from './lifecycle.js';
import { readParts } from './readParts.js';
import { SERVER_VARIABLES } from './settings.js';

const SECURE_TO_BROWSERS = /^https:|^http:\/\/(localhost|127\.0\.0\.1)(:|$)/;

await runCommand(async () => {
  const parts = readParts([...SERVER_VARIABLES, 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIR']);
  const { settings, log } = parts;
  const server = await createServer({
    ...parts,
    webApp: serveWebApp(path.join(import.meta.dirname, '../dist')),
  });
  closeOnSignal(server.close);
  if (!SECURE_TO_BROWSERS.test(settings.publicUrl)) {
    log.warn('PUBLIC_URL isn’t https, so the web app won’t work. See docs/production.md.');
  }
  log.info(`Fourte is at ${settings.publicUrl}/app/`);
});
