import { createServer } from '@fourte/server/createServer';
import { createLog } from '@fourte/server/services/log';
import { createSmtpMailer } from '@fourte/server/services/smtpMailer';
import { readSettings } from '@fourte/server/settings';
import { serveSampleStream } from './standIns/liveStream.js';
import { printingMailer } from './standIns/printingMailer.js';
import { createSampleMedia } from './standIns/sampleMedia.js';
import { createSandboxVerifier } from './standIns/sandboxVerifier.js';

/** The real server, with stand-ins for its outside parts. `parts` replaces any of them. */
export function createDevServer(environment, { now = Date.now, webApp = [], ...parts } = {}) {
  const { SMTP_URL, MAIL_FROM = 'Fourte <hello@fourte.test>', MEDIA_DIR } = environment;
  return createServer({
    settings: readSettings(environment),
    log: createLog({ level: 'warn' }),
    mailer: SMTP_URL ? createSmtpMailer({ url: SMTP_URL, from: MAIL_FROM }) : printingMailer,
    media: createSampleMedia(MEDIA_DIR),
    verifyReceipt: createSandboxVerifier(now),
    webApp: [serveSampleStream(now), webApp],
    now,
    ...parts,
  });
}
