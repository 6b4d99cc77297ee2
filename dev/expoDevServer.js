import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { SetupError } from '@fourte/server/settings';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const BUNDLER_PATHS =
  /^\/(app|assets|_expo|hot|message|symbolicate|open-stack-frame|favicon\.ico)(\/|$)|\.(bundle|map)$/;

/** Expo's dev server, behind a proxy, so that app and API share one address as they do in production. */
export async function prepareExpo(publicUrl) {
  const port = await getPort({ port: 8081 });
  let expo;

  return {
    proxy: createProxyMiddleware({
      target: `http://localhost:${port}`,
      ws: true,
      pathFilter: (path) => BUNDLER_PATHS.test(path),
      // The dev server's bundles load their chunks with eval, which the content security policy forbids.
      on: {
        proxyRes: (reply, request, response) => response.removeHeader('Content-Security-Policy'),
      },
    }),

    start() {
      expo = spawn(process.execPath, [EXPO_CLI, 'start', '--dev-client', '--port', port], {
        cwd: import.meta.dirname,
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_PUBLIC_SERVER_URL: publicUrl,
        },
      });
      process.on('exit', () => expo.kill());
      return new Promise((resolve, reject) => {
        expo.on('exit', () =>
          reject(new SetupError('Expo’s dev server stopped. Its reason is above.')),
        );
        createInterface({ input: expo.stdout }).on('line', (line) => {
          if (line.includes('Waiting on')) resolve();
          else console.log(line);
        });
      });
    },

    async stop() {
      if (expo?.kill()) await once(expo, 'exit');
    },
  };
}
