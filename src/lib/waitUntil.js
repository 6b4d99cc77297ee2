/**
 * Resolves when `signal` aborts, `timeoutMs` passes or `watch` says so, whichever is first.
 * `watch(done)` returns its own clean-up, and what it gives to `done` is the result.
 */
export async function waitUntil({ signal, timeoutMs, watch }) {
  if (signal.aborted) return undefined;
  let done;
  const ended = new Promise((resolve) => {
    done = resolve;
  });
  const giveUp = () => done();
  const stopWatching = watch?.(done);
  const timer = timeoutMs && setTimeout(giveUp, timeoutMs);
  signal.addEventListener('abort', giveUp);

  const result = await ended;
  signal.removeEventListener('abort', giveUp);
  clearTimeout(timer);
  await stopWatching?.();
  return result;
}
