import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { connectChat, say, startPair } from '../support/chat.js';
import { classOf, moveOf } from '../support/content.js';
import { eventually } from '../support/eventually.js';
import { startRelay } from '../support/relay.js';
import { freeAddress, startServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';

const healthy = await startServer({ content: { moves: [moveOf()], classes: [classOf()] } });
after(healthy.close);

/** Another process on the same database, over a line that the test can freeze. */
async function startOverLine(t) {
  const line = await startRelay(healthy.environment.DATABASE_URL);
  t.after(line.close);
  const environment = { ...healthy.environment, ...(await freeAddress()), DATABASE_URL: line.url };
  const server = await startServerProcess(environment);
  t.after(server.kill);
  return { server, line };
}

// Each spends about ten seconds waiting, so they wait together.
describe('when PostgreSQL freezes', { concurrency: true }, () => {
  test('requests get a 503, and work again once it thaws', async (t) => {
    const { server, line } = await startOverLine(t);
    const member = await server.signUp();
    line.freeze();
    const replies = await Promise.all([server.call('GET /health'), member.call('GET /profile')]);
    assert.deepEqual(
      replies.map(({ status }) => status),
      [503, 503],
    );
    line.mend();
    await eventually(() => member.ask('GET /profile'));
  });

  test('SIGTERM still ends the process', async (t) => {
    const { server, line } = await startOverLine(t);
    line.freeze();
    assert.equal((await server.call('GET /health')).status, 503);
    assert.equal((await server.stop()).signal, undefined);
  });

  test('the listeners notice, and make up for what they missed', async (t) => {
    const { server, line } = await startOverLine(t);
    const { ana, bea, conversationId } = await startPair(server);
    await ana.ask('GET /classes');
    const { socket, next } = await connectChat(server.url, ana);
    t.after(() => socket.close());
    line.freeze();
    await healthy.publish({ classes: [classOf({ title: 'Renamed' })] });
    await say(healthy.url, bea, conversationId, 'Hello');
    const gap = next('chat:gap');
    line.mend();

    await gap;
    await eventually(async () => assert.equal((await ana.ask('GET /classes'))[0].title, 'Renamed'));
  });
});
