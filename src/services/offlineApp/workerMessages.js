/** What a tab tells the service worker. */
export const WORKER_MESSAGES = {
  /** To the worker of a new release: take over, unless a class is under way. */
  takeOver: 'takeOver',
  /** To the active worker: this tab runs the release that holds `script`. */
  running: 'running',
};
