import { readdir } from 'node:fs/promises';
import { ConnectionError, QueryTypes, Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { SetupError } from '../settings.js';

const MIGRATION_LOCK = 4_180;

async function importFolder(name) {
  const folder = new URL(`${name}/`, import.meta.url);
  const files = (await readdir(folder)).filter((file) => file.endsWith('.js')).sort();
  return Promise.all(
    files.map(async (file) => ({ name: file, ...(await import(new URL(file, folder))) })),
  );
}

export async function connect(databaseUrl) {
  const advice =
    'Set DATABASE_URL to a running PostgreSQL, like postgres://user:password@localhost:5432/fourte.';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) throw new SetupError(advice);
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: 10, acquire: 10_000 },
    define: { underscored: true, timestamps: false },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    throw new SetupError(
      `Can’t reach the database (${error.message || error.parent.code}). ${advice}`,
      { cause: error },
    );
  }
  return sequelize;
}

async function migrate(sequelize) {
  const migrations = (await importFolder('migrations')).map(({ name, sql }) => ({
    name,
    // PostgreSQL runs the statements of one query as one transaction.
    up: () => sequelize.query(sql),
  }));
  const umzug = new Umzug({
    migrations,
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
  });
  // Processes that start together take turns.
  await sequelize.transaction(async (transaction) => {
    await sequelize.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`, { transaction });
    await umzug.up();
  });
}

/** Connects and migrates. The result holds each model by name, `transaction`, and `select` for bound SQL. */
export async function openDatabase(databaseUrl) {
  const sequelize = await connect(databaseUrl);
  await migrate(sequelize);
  for (const { define } of await importFolder('models')) define(sequelize);
  return {
    ...sequelize.models,
    sequelize,
    transaction: (work) => sequelize.transaction(work),
    select: (sql, bind, transaction) =>
      sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT }),
  };
}
