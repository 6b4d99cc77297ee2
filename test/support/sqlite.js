// The part of expo-sqlite's API that the app uses, over real SQLite.
// Databases live in memory, and outlast a close as files would.
import sqlite from 'node-sqlite3-wasm';

const databases = new Map();

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, { db: new sqlite.Database(), users: new Set() });
  const { db, users } = databases.get(name);

  const whileOpen =
    (method) =>
    async (sql, ...values) => {
      if (!users.has(connection)) throw new Error('Access to closed resource');
      return db[method](sql, values.flat());
    };

  const connection = {
    execAsync: whileOpen('exec'),
    runAsync: whileOpen('run'),
    getAllAsync: whileOpen('all'),
    getFirstAsync: whileOpen('get'),

    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },

    async closeAsync() {
      users.delete(connection);
    },
  };
  users.add(connection);
  return connection;
}

export async function deleteDatabaseAsync(name) {
  const { db, users } = databases.get(name);
  if (users.size > 0) throw new Error(`Unable to delete database '${name}' that is currently open`);
  db.close();
  databases.delete(name);
}

/** Leaves the phone as a new install finds it. */
export const forgetDatabases = () => databases.clear();

async function openKeyValues() {
  const db = await openDatabaseAsync('ExpoSQLiteStorage');
  await db.execAsync('CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY, value TEXT)');
  return db;
}

/** The default export of `expo-sqlite/kv-store`. */
export const keyValueStore = {
  async getItemAsync(key) {
    const db = await openKeyValues();
    return (await db.getFirstAsync('SELECT value FROM storage WHERE key = ?', key))?.value ?? null;
  },
  async setItemAsync(key, value) {
    const db = await openKeyValues();
    await db.runAsync('REPLACE INTO storage VALUES (?, ?)', key, value);
  },
};
