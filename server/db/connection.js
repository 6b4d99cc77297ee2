import { ConnectionError, Sequelize } from 'sequelize';
import { SetupError } from '../settings.js';

const PATIENCE_MS = 10_000;

export const CLIENT_OPTIONS = { keepAlive: true, connectionTimeoutMillis: PATIENCE_MS };

const ADVICE =
  'Set DATABASE_URL to a running PostgreSQL, like postgres://user:password@localhost:5432/fourte.';

// Sequelize would misread these, or throw an error that holds the password.
const UNENCODED = /#|%(?![\da-f]{2})|^[^@]*\/\/[^@]*[/?][^=]*@/i;

export async function connect(databaseUrl) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) throw new SetupError(ADVICE);
  if (!URL.canParse(databaseUrl) || UNENCODED.test(databaseUrl)) {
    throw new SetupError(
      `${ADVICE} Special characters in the password must be percent-encoded: # as %23, % as %25.`,
    );
  }
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: 10, acquire: PATIENCE_MS },
    dialectOptions: { ...CLIENT_OPTIONS },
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
const LOST_MESSAGES = /^Connection terminated|is not queryable$/;

/** Whether the database couldn't be reached, or went away during a query. */
export function isDatabaseOutage(error) {
  const { code, message } = error.parent ?? error;
  return error instanceof ConnectionError || LOST_CODES.test(code) || LOST_MESSAGES.test(message);
}
