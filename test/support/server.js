import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connect } from '@fourte/server/db/connection';
import getPort from 'get-port';
import { createDevServer } from '../../dev/createDevServer.js';
import { createDatabaseIfMissing, dropDatabase, siblingUrl } from '../../dev/databases.js';
import { readDevEnvironment } from '../../dev/environment.js';
import { publish, seedOnce } from '../../dev/seed/seedOnce.js';
import { createClient } from './client.js';

export async function freeAddress() {
  const port = await getPort();
  return { PORT: String(port), PUBLIC_URL: `http://localhost:${port}` };
}

const confirmEmailIn = (sequelize, memberId) =>
  sequelize.query('UPDATE members SET email_confirmed = true WHERE id = $1', { bind: [memberId] });

/** A client for a server that runs in another process with these settings. */
export const clientOf = ({ PUBLIC_URL, DATABASE_URL }) =>
  createClient(PUBLIC_URL, async (memberId) => {
    const sequelize = await connect(DATABASE_URL);
    await confirmEmailIn(sequelize, memberId).finally(() => sequelize.close());
  });

/** Settings for a server with a throw-away database and media folder. */
export async function createScratch() {
  const defaults = readDevEnvironment();
  const environment = {
    ...(await freeAddress()),
    TOKEN_SECRET: defaults.TOKEN_SECRET,
    DATABASE_URL: siblingUrl(defaults.DATABASE_URL, `fourte_test_${randomUUID().slice(0, 8)}`),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'fourte-media-')),
  };
  await createDatabaseIfMissing(environment.DATABASE_URL);
  return {
    environment,
    remove: () =>
      Promise.all([
        dropDatabase(environment.DATABASE_URL),
        rm(environment.MEDIA_DIR, { recursive: true, maxRetries: 3 }),
      ]),
  };
}

/**
 * The real server in this process, on a throw-away database, with a clock that a test can move.
 *
 * @param [options.prepare] - Given the settings, fills the database and media folder before the server starts.
 * @param [options.samples] - Seeds what `npm run dev` seeds.
 * @param [options.content] - `{kind: records}` to publish. Other options go to `createDevServer`.
 */
export async function startServer({ samples, content, prepare, ...parts } = {}) {
  const { environment, remove } = await createScratch();
  await prepare?.(environment);
  let clockShift = 0;
  const { context, close } = await createDevServer(environment, {
    now: () => Date.now() + clockShift,
    ...parts,
  });
  const stop = () => close().then(remove);
  try {
    if (samples) await seedOnce(context);
    if (content) await publish(context, content);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    ...createClient(environment.PUBLIC_URL, (id) => confirmEmailIn(context.db.sequelize, id)),
    environment,
    context,
    publish: (more) => publish(context, more),
    /** Sets the server's clock this far from the real one. */
    shiftClock(milliseconds) {
      clockShift = milliseconds;
    },
    close: stop,
  };
}
