import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { makeCall, prepareCall, routesOf } from '../support/routeCalls.js';
import { startWorld } from '../support/world.js';

const [small, tenfold] = await Promise.all([startWorld(2), startWorld(20)]);
after(() => Promise.all([small.close(), tenfold.close()]));

async function countQueries(world, route) {
  const { db, signals } = world.context;
  const call = await prepareCall(world, route);
  // This empties the caches, so that the queries that fill them count too.
  await signals.send('gap');
  const { mock: queries } = mock.method(db.sequelize, 'query');
  const { status, body } = await makeCall(world, route, call);
  queries.restore();
  assert.ok(status < 300, body?.error?.message);
  return queries.callCount();
}

for (const route of routesOf(small)) {
  test(`${route} makes no query per row`, async () => {
    assert.equal(await countQueries(tenfold, route), await countQueries(small, route));
  });
}
