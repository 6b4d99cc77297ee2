export const MAX_CRASH_FRAMES = 20;

/** A place in one of the app's own scripts, such as "index-3fa9.js:12:345". */
export const CRASH_FRAME = /[\w-]{1,80}\.(?:android\.bundle|jsbundle|bundle|js):\d{1,9}:\d{1,9}/;

/** What may be told of an error: its kind and where it arose. Its message could quote her data, so that is left out. */
export function describeCrash(error) {
  const stack = String(error?.stack ?? '').replace(error?.message, '');
  return {
    errorName: /^[A-Za-z]{0,40}Error$/.test(error?.name) ? error.name : 'Error',
    frames: (stack.match(new RegExp(CRASH_FRAME, 'g')) ?? []).slice(0, MAX_CRASH_FRAMES),
  };
}
