import { createServer } from '@fourte/server/createServer';
import { createLog } from '@fourte/server/services/log';
import { createSmtpMailer } from '@fourte/server/services/smtpMailer';
import { readSettings } from '@fourte/server/settings';
import { serveSampleStream } from './standIns/liveStream.js';
import { createMailbox } from './standIns/mailbox.js';
import { createSampleMedia } from './standIns/sampleMedia.js';
import { createSandboxStore } from './standIns/sandboxStore.js';

/** Stand-ins for the server's outside parts. `parts` replaces any of them. */
export function createDevParts(environment, { now = Date.now, webApp = [], ...parts } = {}) {
  const { SMTP_URL, MAIL_FROM = 'Fourte <hello@fourte.test>', MEDIA_DIR } = environment;
  const mailbox = createMailbox();
  return {
    settings: readSettings({ ...environment, MAIL_FROM }),
    log: createLog({ level: 'warn' }),
    mailer: SMTP_URL ? createSmtpMailer({ url: SMTP_URL, from: MAIL_FROM }) : mailbox,
    media: createSampleMedia(MEDIA_DIR),
    verifyReceipt: createSandboxStore(now).verifyReceipt,
    webApp: [serveSampleStream(now), mailbox.serve, webApp],
    now,
    ...parts,
  };
}

export const createDevServer = (environment, parts) =>
  createServer(createDevParts(environment, parts));
