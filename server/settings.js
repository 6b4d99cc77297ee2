import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import dotenv from 'dotenv';
import { IANAZone, SystemZone } from 'luxon';

const MIN_SECRET_LENGTH = 32;

// Express's names. HTTPS needs a proxy, which is nearly always here, and nobody on the internet is.
const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

/** A fault that whoever runs the server can mend. Commands print it without a stack. */
export class SetupError extends Error {}

/** No shell reads .env, so a path's ~ is still there. */
export const withHome = (place) =>
  place.replace(/^(~|\$HOME|\$\{HOME\})(?=$|[/\\])/, () => homedir());

const isAddress = (pattern) => (value) => pattern.test(value) && URL.canParse(value);
const addressIn = (sender) => sender?.match(/[^\s<>"]+@[^\s<>"]+/g)?.at(-1) ?? null;
const isWholeUpTo = (max) => (value) => /^\d+$/.test(value) && Number(value) <= max;

// DATABASE_URL is checked where it is opened.
const FORMS = {
  TOKEN_SECRET: {
    holds: (value) => value.length >= MIN_SECRET_LENGTH,
    form: `at least ${MIN_SECRET_LENGTH} characters long`,
  },
  PUBLIC_URL: {
    holds: isAddress(/^https?:\/\/[^/]+\/?$/i),
    form: 'an address with no path, like https://fourte.example',
  },
  SMTP_URL: {
    holds: isAddress(/^smtps?:\/\/./i),
    form: 'an address like smtps://user:password@mail.example:465',
  },
  MAIL_FROM: {
    holds: (value) => /\S@\S/.test(value),
    form: 'a sender like "Fourte <hello@fourte.example>"',
  },
  SUPPORT_EMAIL: {
    holds: (value) => value === addressIn(value),
    form: 'an address like help@fourte.example',
  },
  JOIN_URL: {
    holds: isAddress(/^https?:\/\/./i),
    form: 'an address like https://fourte.example/join',
  },
  // EST and the like have no summer time, which is seldom what is meant.
  TIME_ZONE: {
    holds: (value) => /\/|^UTC$/i.test(value) && IANAZone.isValidZone(value),
    form: 'a zone like America/New_York',
  },
  PORT: { holds: isWholeUpTo(65_535), form: 'a whole number up to 65535' },
  PROXY_HOPS: { holds: isWholeUpTo(10), form: 'a whole number up to 10' },
};

/** The environment, over what `.env` holds. A blank value counts as not set. */
export function readEnvironment() {
  dotenv.config({ quiet: true });
  const trimmed = Object.entries(process.env).map(([name, value]) => [name, value.trim()]);
  return Object.fromEntries(trimmed.filter(([, value]) => value));
}

export const SERVER_VARIABLES = ['DATABASE_URL', 'PUBLIC_URL', 'TOKEN_SECRET'];

/** Refuses at once every `required` variable that is missing or malformed, and never shows a value. */
export function readSettings(environment, required = SERVER_VARIABLES) {
  const missing = required.filter((name) => !environment[name]);
  const faults = [
    ...new Set([
      ...required,
      'PUBLIC_URL',
      'PORT',
      'PROXY_HOPS',
      'SUPPORT_EMAIL',
      'JOIN_URL',
      'TIME_ZONE',
    ]),
  ]
    .filter((name) => environment[name] && FORMS[name]?.holds(environment[name]) === false)
    .map((name) => `${name} must be ${FORMS[name].form}.`);
  if (missing.length > 0) {
    faults.unshift(`Set ${missing.join(', ')} in the environment or in .env (see .env.example).`);
  }
  if (faults.length > 0) throw new SetupError(faults.join('\n'));

  const { DATABASE_URL, TOKEN_SECRET, PUBLIC_URL, PORT = 4000, PROXY_HOPS } = environment;
  return {
    databaseUrl: DATABASE_URL,
    tokenSecret: TOKEN_SECRET,
    publicUrl: PUBLIC_URL && new URL(PUBLIC_URL).origin,
    port: Number(PORT),
    trustedProxies: PROXY_HOPS ? Number(PROXY_HOPS) : PRIVATE_NETWORKS,
    supportEmail: environment.SUPPORT_EMAIL ?? addressIn(environment.MAIL_FROM),
    joinUrl: environment.JOIN_URL ?? null,
    ffmpegPath: environment.FFMPEG_PATH && path.resolve(withHome(environment.FFMPEG_PATH)),
    timeZone: environment.TIME_ZONE ?? SystemZone.instance.name,
  };
}

/** Creates the folder if it is missing, so that a wrong path shows now and not at the first upload. */
export function readMediaDir({ MEDIA_DIR }) {
  const folder = withHome(MEDIA_DIR);
  if (folder !== MEDIA_DIR && existsSync(MEDIA_DIR)) {
    throw new SetupError(
      `Version 1.0 kept the media in ${path.resolve(MEDIA_DIR)}. Move that folder to ${folder}, or set MEDIA_DIR to it.`,
    );
  }
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw new SetupError(`MEDIA_DIR must be a folder that Fourte can write to (${error.code}).`);
  }
  return folder;
}
