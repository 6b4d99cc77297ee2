import { connect } from '@fourte/server/db/connection';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same PostgreSQL server. */
export const siblingUrl = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), { pathname: name }).href;

async function administer(databaseUrl, statementFor) {
  const sequelize = await connect(siblingUrl(databaseUrl, 'postgres'));
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    await sequelize.query(statementFor(sequelize.getQueryInterface().quoteIdentifier(name)));
  } finally {
    await sequelize.close();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await (await connect(databaseUrl)).close();
  } catch (error) {
    if (error.cause?.parent.code !== NO_SUCH_DATABASE) throw error;
    await administer(
      databaseUrl,
      (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export const dropDatabase = (databaseUrl) =>
  administer(databaseUrl, (name) => `DROP DATABASE ${name} WITH (FORCE)`);
