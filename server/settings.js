import { accessSync, constants, mkdirSync } from 'node:fs';
import dotenv from 'dotenv';

const MIN_SECRET_LENGTH = 32;

/** A fault that whoever runs the server can mend. Commands print it without a stack. */
export class SetupError extends Error {}

const isAddress = (pattern) => (value) => pattern.test(value) && URL.canParse(value);
const isWholeUpTo = (max) => (value) => /^\d+$/.test(value) && Number(value) <= max;

// DATABASE_URL is checked where it is opened.
const FORMS = {
  TOKEN_SECRET: [
    (value) => value.length >= MIN_SECRET_LENGTH,
    `at least ${MIN_SECRET_LENGTH} characters long`,
  ],
  PUBLIC_URL: [
    isAddress(/^https?:\/\/[^/]+\/?$/i),
    'an address with no path, like https://fourte.example',
  ],
  SMTP_URL: [isAddress(/^smtps?:\/\/./i), 'an address like smtps://user:password@mail.example:465'],
  MAIL_FROM: [(value) => /\S@\S/.test(value), 'a sender like "Fourte <hello@fourte.example>"'],
  PORT: [isWholeUpTo(65_535), 'a whole number up to 65535'],
  PROXY_HOPS: [isWholeUpTo(10), 'a whole number up to 10'],
};

/** The environment, over what `.env` holds. A blank value counts as not set. */
export function readEnvironment() {
  dotenv.config({ quiet: true });
  const trimmed = Object.entries(process.env).map(([name, value]) => [name, value.trim()]);
  return Object.fromEntries(trimmed.filter(([, value]) => value));
}

/** Names every one that is missing or malformed, and never shows a value. */
export function requireVariables(environment, names) {
  const missing = names.filter((name) => !environment[name]);
  const faults = Object.entries(FORMS)
    .filter(
      ([name, [holds]]) => names.includes(name) && environment[name] && !holds(environment[name]),
    )
    .map(([name, [, form]]) => `${name} must be ${form}.`);
  if (missing.length > 0) {
    faults.unshift(`Set ${missing.join(', ')} in the environment or in .env (see .env.example).`);
  }
  if (faults.length > 0) throw new SetupError(faults.join('\n'));
}

/** What every server needs. `more` names the variables that only this entry does. */
export function readSettings(given, more = []) {
  const environment = { PORT: '4000', PROXY_HOPS: '0', ...given };
  const names = ['DATABASE_URL', 'PUBLIC_URL', 'TOKEN_SECRET', 'PORT', 'PROXY_HOPS'];
  requireVariables(environment, [...names, ...more]);
  return {
    databaseUrl: environment.DATABASE_URL,
    tokenSecret: environment.TOKEN_SECRET,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    port: Number(environment.PORT),
    proxyHops: Number(environment.PROXY_HOPS),
  };
}

/** Creates the folder if it is missing, so that a wrong path shows now and not at the first upload. */
export function readMediaDir({ MEDIA_DIR }) {
  try {
    mkdirSync(MEDIA_DIR, { recursive: true });
    accessSync(MEDIA_DIR, constants.W_OK);
  } catch (error) {
    throw new SetupError(`MEDIA_DIR must be a folder that Fourte can write to (${error.code}).`);
  }
  return MEDIA_DIR;
}
