import { once } from 'node:events';
import http from 'node:http';
import { createContext } from './createContext.js';
import { reconcileTombstones } from './features/account/deleteAccount.js';
import { startLiveMail } from './features/live/reminders.js';
import { markMediaFolder } from './features/media/folderMark.js';
import { startChat } from './features/messages/chat.js';
import { createHttpApp } from './http/createHttpApp.js';
import { oneRequestAtATime } from './http/pipelining.js';
import { SetupError } from './settings.js';
import { startUpkeep } from './upkeep.js';

const SHUTDOWN_GRACE_MS = 3000;
const IDLE_SWEEP_MS = 50;

// Longer than a proxy's usual minute, so that it never sends a request down a closing connection.
const KEEP_ALIVE_MS = 65_000;

// Connections that wait to be accepted. Node's 511 turns members away as a live class starts.
const BACKLOG = 4096;

/**
 * Migrates the database and starts listening. Everything from outside is handed in:
 * `webApp` is the middleware that serves the web app, and `createContext` lists the rest.
 */
export async function createServer({ webApp, ...parts }) {
  const context = await createContext(parts);
  await markMediaFolder(context);
  await reconcileTombstones(context);
  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    oneRequestAtATime(createHttpApp(context, webApp)),
  );
  const chat = await startChat(httpServer, context);
  const closeLiveMail = startLiveMail(context);
  const stopUpkeep = startUpkeep(context);

  async function close() {
    stopUpkeep();
    const drained = new Promise((resolve) => httpServer.close(resolve));
    // Requests under way may finish, but a paused video would hold its connection for ever.
    const cutOff = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
    const sweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_MS);
    await Promise.all([chat.close(), closeLiveMail(), drained]);
    clearInterval(sweep);
    clearTimeout(cutOff);
    await context.close();
  }

  try {
    await once(httpServer.listen({ port: context.settings.port, backlog: BACKLOG }), 'listening');
  } catch (error) {
    await close();
    throw new SetupError(
      `Can’t listen on port ${context.settings.port} (${error.code}). Set PORT to a free one.`,
    );
  }
  return { context, close };
}
