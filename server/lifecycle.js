import { SetupError } from './settings.js';

/** Runs a command's body, and ends the process with one short message if its setup is wrong. */
export async function runCommand(body) {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

export function closeOnSignal(close) {
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm passes Ctrl-C on, so the signal can arrive twice.
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0));
    });
  }
}
