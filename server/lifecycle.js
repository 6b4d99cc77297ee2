import { Refusal } from './services/refusal.js';
import { SetupError } from './settings.js';

// A system error, such as a full disk, says all that there is to say in its message.
const isSelfExplaining = (error) =>
  error instanceof SetupError || error instanceof Refusal || error.syscall;

/** Runs a command's body, and ends the process with one short message if its setup is wrong. */
export async function runCommand(body) {
  try {
    await body();
  } catch (error) {
    console.error(isSelfExplaining(error) ? error.message : error);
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
    closing ??= close().then(() => process.exit(0));
  });
}
