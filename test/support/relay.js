import { once } from 'node:events';
import net from 'node:net';

const POSTGRES_PORT = 5432;

/** A TCP relay in front of the test's own server or database at `url`, which the test can cut and mend. */
export async function startRelay(url) {
  const { hostname, port } = new URL(url);
  const links = new Set();
  const frozenLinks = new WeakSet();
  let state = 'working';
  let bytesReplied = 0;

  const relay = net.createServer({ noDelay: true }, (caller) => {
    if (state === 'cut') return caller.resetAndDestroy();
    const callee = net.connect({ host: hostname, port: port || POSTGRES_PORT, noDelay: true });
    const drop = () => {
      links.delete(drop);
      caller.destroy();
      callee.destroy();
    };
    links.add(drop);
    if (state === 'frozen') frozenLinks.add(drop);
    for (const socket of [caller, callee]) socket.on('error', drop).on('close', drop);
    const passTo = (socket, bytes) => !frozenLinks.has(drop) && socket.write(bytes);
    caller.on('data', (bytes) => passTo(callee, bytes));
    callee.on('data', (bytes) => {
      bytesReplied += bytes.length;
      if (state === 'losingReplies') drop();
      else passTo(caller, bytes);
    });
  });
  await once(relay.listen({ port: 0, host: '127.0.0.1', backlog: 4096 }), 'listening');

  function cut() {
    state = 'cut';
    for (const drop of links) drop();
  }

  return {
    url: Object.assign(new URL(url), { hostname: '127.0.0.1', port: relay.address().port }).href,
    bytesReplied: () => bytesReplied,
    cut,
    /** Requests still arrive, but each connection breaks as its reply starts. */
    loseReplies() {
      state = 'losingReplies';
    },
    /** Connections stay open, but carry nothing ever again. Nor do new ones, until it is mended. */
    freeze() {
      state = 'frozen';
      for (const link of links) frozenLinks.add(link);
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
