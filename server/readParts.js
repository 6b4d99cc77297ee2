import { createLog } from './services/log.js';
import { createMediaFolder } from './services/mediaFolder.js';
import { createSmtpMailer } from './services/smtpMailer.js';
import { readEnvironment, readMediaDir, readSettings } from './settings.js';

/**
 * The parts that `createContext` takes, from the environment. `variables` are the settings that must be
 * there. There is `media` only if they hold MEDIA_DIR, and a `mailer` only if mail is set up.
 */
export function readParts(variables) {
  const environment = readEnvironment();
  const { SMTP_URL: url, MAIL_FROM: from } = environment;
  const hasMail = Boolean(url && from);
  return {
    settings: readSettings(
      environment,
      hasMail ? [...variables, 'SMTP_URL', 'MAIL_FROM'] : variables,
    ),
    log: createLog(),
    mailer: hasMail ? createSmtpMailer({ url, from }) : undefined,
    media: variables.includes('MEDIA_DIR')
      ? createMediaFolder(readMediaDir(environment))
      : undefined,
  };
}
