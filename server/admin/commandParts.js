import { check } from '@fourte/rules/schemas/check';
import { InvalidArgumentError } from 'commander';
import { openDatabase } from '../db/openDatabase.js';
import { createEntitlements } from '../services/entitlements.js';
import { createLog } from '../services/log.js';
import { openSignals } from '../services/signals.js';
import { readEnvironment, requireVariables } from '../settings.js';

/** A commander parser that cleans an argument as the server's own `schema` does. */
export const parsedBy = (schema) => (argument) => {
  const { value, problems } = check(schema, argument);
  if (problems) throw new InvalidArgumentError(problems[0].message);
  return value;
};

/**
 * A commander action that prints what `work(context, ...arguments)` resolves to. The context holds
 * the services that need only the database, and the `environment` with any further `variables` set.
 */
export const withContext =
  (work, variables = []) =>
  async (...commandArguments) => {
    const environment = readEnvironment();
    requireVariables(environment, ['DATABASE_URL', ...variables]);
    const settings = { databaseUrl: environment.DATABASE_URL };
    const db = await openDatabase(settings.databaseUrl);
    const base = { environment, settings, db, log: createLog({ level: 'warn' }), now: Date.now };
    const signals = await openSignals(base);
    try {
      const context = { ...base, signals, entitlements: createEntitlements({ ...base, signals }) };
      console.log(await work(context, ...commandArguments));
    } finally {
      await signals.close();
      await db.sequelize.close();
    }
  };
