import dotenv from 'dotenv';

const MIN_SECRET_LENGTH = 32;

/** A fault that whoever runs the server can mend. Commands print it without a stack. */
export class SetupError extends Error {}

/** The environment, over what `.env` holds. */
export function readEnvironment() {
  dotenv.config({ quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value.trim()));
}

export function requireVariables(environment, names) {
  const missing = names.filter((name) => !environment[name]);
  if (missing.length > 0) {
    throw new SetupError(
      `Set ${missing.join(', ')} in the environment or in .env (see .env.example).`,
    );
  }
}

export function readSettings(environment) {
  requireVariables(environment, ['DATABASE_URL', 'TOKEN_SECRET', 'PUBLIC_URL']);
  const { DATABASE_URL, TOKEN_SECRET, PUBLIC_URL, PORT = '4000', PROXY_HOPS = '0' } = environment;
  if (TOKEN_SECRET.length < MIN_SECRET_LENGTH) {
    throw new SetupError(`TOKEN_SECRET needs at least ${MIN_SECRET_LENGTH} characters.`);
  }
  if (!/^https?:\/\//i.test(PUBLIC_URL) || !URL.canParse(PUBLIC_URL)) {
    throw new SetupError('PUBLIC_URL must be an address like https://fourte.example.');
  }
  for (const [name, value] of Object.entries({ PORT, PROXY_HOPS })) {
    if (!/^\d{1,5}$/.test(value)) throw new SetupError(`${name} must be a whole number.`);
  }
  return {
    databaseUrl: DATABASE_URL,
    tokenSecret: TOKEN_SECRET,
    publicUrl: new URL(PUBLIC_URL).origin,
    port: Number(PORT),
    proxyHops: Number(PROXY_HOPS),
  };
}
