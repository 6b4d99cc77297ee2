import { readdir } from 'node:fs/promises';
import { QueryTypes } from 'sequelize';
import { Umzug } from 'umzug';
import { connect } from './connection.js';

const MIGRATION_LOCK = 4_180;

async function importModulesIn(name) {
  const folder = new URL(`${name}/`, import.meta.url);
  const files = (await readdir(folder)).filter((file) => file.endsWith('.js')).sort();
  return Promise.all(
    files.map(async (file) => ({ name: file, ...(await import(new URL(file, folder))) })),
  );
}

async function createMigrator(sequelize, transaction) {
  const run = (sql, bind) => sequelize.query(sql, { bind, transaction });
  // Processes that start together take turns.
  await run(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await run('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
  const files = await importModulesIn('migrations');
  return new Umzug({
    migrations: files.map(({ name, sql }) => ({ name, up: () => run(sql) })),
    storage: {
      executed: async () => (await run('SELECT name FROM migrations'))[0].map(({ name }) => name),
      logMigration: ({ name }) => run('INSERT INTO migrations VALUES ($1)', [name]),
      unlogMigration: ({ name }) => run('DELETE FROM migrations WHERE name = $1', [name]),
    },
  });
}

/** Runs `work(umzug)`. Migrations and the record of them share one transaction, so a failure leaves neither. */
export async function withMigrator(databaseUrl, work) {
  const sequelize = await connect(databaseUrl);
  await sequelize
    .transaction((transaction) => createMigrator(sequelize, transaction).then(work))
    .finally(() => sequelize.close());
}

/** Connects and migrates. The result holds each model by name, `transaction`, and `query`, which runs bound SQL and returns its rows. */
export async function openDatabase(databaseUrl, options) {
  await withMigrator(databaseUrl, (migrator) => migrator.up());
  const sequelize = await connect(databaseUrl, options);
  const modelFiles = await importModulesIn('models');
  for (const { define } of modelFiles) define(sequelize);
  for (const { associate } of modelFiles) associate?.(sequelize.models);
  return {
    ...sequelize.models,
    sequelize,
    transaction: (work) => sequelize.transaction(work),
    query: (sql, bind, transaction) =>
      sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT }),
  };
}
