import { execaNode } from 'execa';
import { clientOf } from './server.js';

/**
 * Runs a module in its own process, which gets `input` as its first message and sends one back when ready.
 * `stop` asks it to end and `kill` doesn't; both resolve to execa's result, whose `all` is what it printed.
 */
export async function startProcess(module, input) {
  const child = execaNode(module, {
    ipcInput: input,
    nodeOptions: [],
    forceKillAfterDelay: 20_000,
    all: true,
    reject: false,
  });
  await child.getOneMessage().catch(async () => {
    throw new Error(`${module} didn’t start:\n${(await child).all}`);
  });
  const endWith = (signal) => async () => {
    child.kill(signal);
    return child;
  };
  return { pid: child.pid, stop: endWith('SIGTERM'), kill: endWith('SIGKILL') };
}

/**
 * The dev server as a child process, with a client for it. Take `environment` from `createScratch` or
 * `startServer`; a second process on the same database needs `{...environment, ...(await freeAddress())}`.
 *
 * @param [options.withWebApp] - Also serves the built web app.
 */
export async function startServerProcess(environment, { withWebApp = false } = {}) {
  const module = new URL('serverChild.js', import.meta.url);
  return {
    ...clientOf(environment),
    ...(await startProcess(module, { environment, withWebApp })),
    environment,
  };
}
