import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { linkPrefixes } from '@/services/device/linkPrefixes';

const pathsOf = (routes) =>
  Object.fromEntries(
    Object.entries(routes).map(([name, { path, tabs }]) => [
      name,
      tabs ? { screens: pathsOf(tabs) } : path,
    ]),
  );

// The server's own paths stand at the root, so the screens' addresses start with /app.
const configFor = (routes) => ({
  path: 'app',
  initialRouteName: Object.keys(routes)[0],
  screens: pathsOf(routes),
});

/** The screens from the first one up to `screen`, each the parent of the next. */
function lineTo(screen, routes) {
  const [first] = Object.keys(routes);
  if (screen.name === first) return [screen];
  const { parent = first } = routes[screen.name];
  if (!(parent in routes)) return [{ name: first, state: { routes: [{ name: parent }] } }, screen];
  const shared = Object.entries(screen.params ?? {}).filter(([name]) =>
    routes[parent].path?.includes(`:${name}`),
  );
  return [...lineTo({ name: parent, params: Object.fromEntries(shared) }, routes), screen];
}

/** The stack of screens that a path opens, or undefined if it isn't one of `routes`. */
export function stackAt(path, routes) {
  const state = getStateFromPath(path, configFor(routes));
  return state && lineTo(state.routes.at(-1), routes);
}

/** @param [onOtherPath] - Hears of a link to somewhere outside `routes`. */
export const linkingFor = (routes, onOtherPath) => ({
  prefixes: linkPrefixes,
  config: configFor(routes),
  getStateFromPath(path) {
    const stack = stackAt(path, routes);
    if (!stack) onOtherPath?.(path);
    return stack && { routes: stack };
  },
  // A link that arrives while the app is open adds its screen, and leaves hers beneath it.
  getActionFromState: (state, config) =>
    getActionFromState({ routes: state.routes.slice(-1) }, config),
});
