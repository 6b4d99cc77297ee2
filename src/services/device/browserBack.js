// A page can't cancel the browser's Back. So the step is hidden from React Navigation and then undone.

const takers = [];
let stepsBack = 1;
let isUndoing = false;

const isAt = (path) => location.pathname.replace(/\/$/, '') === path.replace(/\/$/, '');

/** Back from the app's first page would leave the app unheard, so that page gets a copy beneath it. */
function keepBackInApp() {
  const { navigation } = window;
  if (!navigation || navigation.entries()[navigation.currentEntry.index - 1]?.sameDocument) return;
  const { isCopy, ...state } = history.state ?? {};
  history.replaceState({ ...state, isCopy: true }, '');
  history.pushState(state, '');
}

function onPopState(event) {
  const taker = takers.at(-1);
  const isCopy = event.state?.isCopy;
  // Arriving at the taker's own address is only the address catching up with the app.
  const isTaken = taker && (isCopy || !isAt(taker.path));
  if (isUndoing) {
    event.stopImmediatePropagation();
    isUndoing = false;
    taker?.onBack();
  } else if (isTaken) {
    event.stopImmediatePropagation();
    isUndoing = true;
    history.go(stepsBack);
  } else if (isCopy && stepsBack > 0) history.back();
}

/** Call this before React Navigation starts, since the listener that was added first hears first. */
export function watchBrowserBack() {
  window.addEventListener('popstate', onPopState);
  window.navigation?.addEventListener('currententrychange', ({ from, navigationType }) => {
    if (navigationType === 'traverse') {
      stepsBack = from.index - window.navigation.currentEntry.index;
    }
  });
}

/** Has Back call `onBack` and stay at `path`, until the returned function is called. The latest taker is first. */
export function takeBrowserBack(path, onBack) {
  const taker = { path, onBack };
  takers.push(taker);
  // After React Navigation has written this screen's own entry.
  const timer = setTimeout(keepBackInApp);
  return () => {
    clearTimeout(timer);
    takers.splice(takers.indexOf(taker), 1);
  };
}
