import { ConnectionError, Sequelize } from 'sequelize';
import { SetupError } from '../settings.js';

const PATIENCE_MS = 10_000;

const HEARTBEAT_MS = 4000;

// The driver keeps this time itself, since a database that has frozen enforces no limit of its own.
export const CLIENT_OPTIONS = {
  keepAlive: true,
  connectionTimeoutMillis: PATIENCE_MS,
  query_timeout: PATIENCE_MS,
};

/** Breaks a listening connection that has gone silent, which would otherwise look like one with no news. */
export function watchHeartbeat(client) {
  const beat = () =>
    client.query({ text: 'SELECT 1', query_timeout: HEARTBEAT_MS }).then(
      () => timer.refresh(),
      () => client.connection.stream.destroy(),
    );
  const timer = setTimeout(beat, HEARTBEAT_MS).unref();
  client.once('end', () => clearTimeout(timer));
}

const ADVICE =
  'Set DATABASE_URL to a running PostgreSQL, like postgres://user:password@localhost:5432/fourte.';

// Sequelize would misread these, or throw an error that holds the password.
const UNENCODED = /#|%(?![\da-f]{2})|^[^@]*\/\/[^@]*[/?][^=]*@/i;

/** @param [options.isServing] - Gives up on a slow query, as a server must and an import or a migration mustn't. */
export async function connect(databaseUrl, { isServing = false } = {}) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) throw new SetupError(ADVICE);
  if (!URL.canParse(databaseUrl) || UNENCODED.test(databaseUrl)) {
    throw new SetupError(
      `${ADVICE} Special characters in the password must be percent-encoded: # as %23, % as %25.`,
    );
  }
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: 10, acquire: PATIENCE_MS },
    dialectOptions: { ...CLIENT_OPTIONS, query_timeout: isServing && PATIENCE_MS },
    define: { underscored: true, timestamps: false },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    throw new SetupError(
      `Can’t reach the database (${error.message || error.parent.code}). ${ADVICE}`,
      { cause: error },
    );
  }
  return sequelize;
}

// PostgreSQL's classes 08 and 57P, and the socket's own. The driver gives its errors no code.
const LOST_CODES = /^(08...|57P..|ECONNRESET|EPIPE|ETIMEDOUT)$/;
const LOST_MESSAGES = /^Connection terminated|is not queryable$|^Query read timeout$/;

/** Whether the database couldn't be reached, or went away or silent during a query. */
export function isDatabaseOutage(error) {
  const { code, message } = error.parent ?? error;
  return error instanceof ConnectionError || LOST_CODES.test(code) || LOST_MESSAGES.test(message);
}
