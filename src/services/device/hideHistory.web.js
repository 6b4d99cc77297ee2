const KEY = 'fourte.hiddenHistory';
const HOME = '/app/';

const hiddenKeys = () => JSON.parse(sessionStorage.getItem(KEY)) ?? [];

/**
 * Makes this tab's other history entries lead home, since their addresses hold her searches and classes.
 * A page can't delete them. A browser with no Navigation API, from before 2026, can't tell them apart either.
 */
export function hideHistory() {
  const { navigation } = window;
  const others = navigation?.entries().filter((entry) => entry !== navigation.currentEntry) ?? [];
  sessionStorage.setItem(KEY, JSON.stringify(others.map(({ key }) => key)));
}

function leaveHiddenEntry() {
  const current = window.navigation?.currentEntry.key;
  if (!hiddenKeys().includes(current)) return false;
  sessionStorage.setItem(KEY, JSON.stringify(hiddenKeys().filter((key) => key !== current)));
  window.history.replaceState(null, '', HOME);
  return true;
}

// These run as the app loads, and so before React Navigation reads the address.
leaveHiddenEntry();
window.addEventListener('popstate', leaveHiddenEntry);
// Back can also bring a whole page back to life, with her screens still drawn.
window.addEventListener('pageshow', () => leaveHiddenEntry() && window.location.reload());
