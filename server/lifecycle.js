import { isDatabaseOutage } from './db/connection.js';
import { Refusal } from './services/refusal.js';
import { within } from './services/within.js';
import { SetupError } from './settings.js';

// Closing waits on the database, which may be frozen. Docker kills a process after ten seconds.
const CLOSING_PATIENCE_MS = 8000;

function describeFailure(error) {
  // A system error, such as a full disk, says all that there is to say in its message.
  if (error instanceof SetupError || error instanceof Refusal || error.syscall) {
    return error.message;
  }
  return isDatabaseOutage(error) ? `Lost the database (${error.message}). Try again.` : error;
}

/** Runs a command's body, and ends the process if it fails. Only a bug prints a stack. */
export async function runCommand(body) {
  try {
    await body();
  } catch (error) {
    console.error(describeFailure(error));
    // Exiting at once would cut off a long message that is going into a pipe.
    process.stderr.write('', () => process.exit(1));
  }
}

/** npm passes Ctrl-C on, so `listener` can be called twice. */
export function onStopSignal(listener) {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, listener);
}

export function closeOnSignal(close) {
  let closing;
  onStopSignal(() => {
    closing ??= runCommand(() => within(CLOSING_PATIENCE_MS, close()).then(() => process.exit(0)));
  });
}
