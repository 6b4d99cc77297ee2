import { linkPrefixes } from '@/services/linkPrefixes';

const pathsOf = (routes) =>
  Object.fromEntries(
    Object.entries(routes).map(([name, { path, tabs }]) => [
      name,
      tabs ? { screens: pathsOf(tabs) } : path,
    ]),
  );

/** The server's own paths stand at the root, so the screens' addresses start with /app. */
export const linkingFor = (routes) => ({
  prefixes: linkPrefixes,
  config: { path: 'app', initialRouteName: Object.keys(routes)[0], screens: pathsOf(routes) },
});
