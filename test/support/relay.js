import { once } from 'node:events';
import net from 'node:net';

const POSTGRES_PORT = 5432;

/** A TCP relay in front of the test's own server or database at `url`, which the test can cut and mend. */
export async function startRelay(url) {
  const { hostname, port } = new URL(url);
  const links = new Set();
  let state = 'working';

  const relay = net.createServer({ noDelay: true }, (caller) => {
    if (state === 'cut') return caller.resetAndDestroy();
    const callee = net.connect({ host: hostname, port: port || POSTGRES_PORT, noDelay: true });
    const drop = () => {
      links.delete(drop);
      caller.destroy();
      callee.destroy();
    };
    links.add(drop);
    for (const socket of [caller, callee]) socket.on('error', drop).on('close', drop);
    caller.pipe(callee);
    callee.on('data', (bytes) => (state === 'losingReplies' ? drop() : caller.write(bytes)));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    for (const drop of links) drop();
  }

  return {
    url: Object.assign(new URL(url), { hostname: '127.0.0.1', port: relay.address().port }).href,
    cut,
    /** Requests still arrive, but each connection breaks as its reply starts. */
    loseReplies() {
      state = 'losingReplies';
    },
    mend() {
      state = 'working';
    },
    close() {
      cut();
      return once(relay.close(), 'close');
    },
  };
}
