import { reportProblem } from '../reportProblem';
import { runningScripts } from './runningScripts';
import { WORKER_MESSAGES } from './workerMessages';

const CLASS_ADDRESS = /^\/app\/(classes\/[^/]+\/play|live\/[^/]+)\/?$/;
const TAKE_OVER_RETRY_MS = 1000;

const isInClass = () => CLASS_ADDRESS.test(window.location.pathname);

function followReleases(registration) {
  registration.active.postMessage({ type: WORKER_MESSAGES.running, scripts: runningScripts() });

  function inviteNewRelease() {
    if (!isInClass()) registration.waiting?.postMessage({ type: WORKER_MESSAGES.takeOver });
  }
  inviteNewRelease();
  setInterval(inviteNewRelease, TAKE_OVER_RETRY_MS);

  // A browser looks for a new worker when a page loads, but a tab can stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (document.hidden || !navigator.onLine || isInClass()) return;
    registration.update().catch(reportProblem);
  });
}

/**
 * Has the service worker keep the app on this device, if the page names one, as a built page does.
 * A new release shows at the next load: no tab is ever reloaded under her.
 */
export function keepAppOffline() {
  const { serviceWorker } = navigator;
  const address = document.querySelector('meta[name="service-worker"]')?.content;
  if (!serviceWorker || !address) return;

  // The worker has to ask, since it sees only the address at which a tab was opened.
  serviceWorker.onmessage = ({ ports: [asker] }) => asker.postMessage(isInClass());
  serviceWorker.register(address).catch(reportProblem);
  serviceWorker.ready.then(followReleases);
}
