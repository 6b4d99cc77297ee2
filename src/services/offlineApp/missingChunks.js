import { reportProblem } from '../reportProblem';
import { runningScripts } from './runningScripts';

/**
 * For the web. A tab that opened before a deploy asks for chunks that the server may no longer have,
 * and no retry would bring them. It reloads, but only if the server's page really names other scripts now.
 */
export function reloadWhenChunksAreGone() {
  const running = runningScripts();

  async function reloadIfOutdated(chunk) {
    const ask = (url) => fetch(url, { cache: 'no-store' }).catch(() => null);
    if ((await ask(chunk))?.status !== 404) return;
    const reply = await ask('/app/');
    const page = reply?.ok && (await reply.text());
    if (page && !running.every((script) => page.includes(script))) window.location.reload();
  }

  // A script's error doesn't bubble.
  window.addEventListener(
    'error',
    ({ target }) =>
      target instanceof HTMLScriptElement && reloadIfOutdated(target.src).catch(reportProblem),
    { capture: true },
  );
}
