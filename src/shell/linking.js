import { getStateFromPath } from '@react-navigation/native';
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

/** The stack of screens that a path opens, or undefined if it isn't one of `routes`. */
export const stackAt = (path, routes) => getStateFromPath(path, configFor(routes))?.routes;

/** @param [onOtherPath] - Hears of a link to somewhere outside `routes`. */
export const linkingFor = (routes, onOtherPath) => ({
  prefixes: linkPrefixes,
  config: configFor(routes),
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (!state) onOtherPath?.(path);
    return state;
  },
});
