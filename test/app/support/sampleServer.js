import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createHttpClient } from '@/services/server/httpClient';

/** The real server with the samples, and a `send` to it. Its own process loads it, since jest can't. */
export async function startSampleServer() {
  const child = fork(require.resolve('./sampleServerChild.js'));
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (!child.connected) throw new Error('The sample server didn’t start.');
  return {
    send: createHttpClient(url),
    async close() {
      child.disconnect();
      await exited;
    },
  };
}
