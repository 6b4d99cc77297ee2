import { writeFile } from 'node:fs/promises';
import { setHidden } from '@fourte/server/features/community/moderation';
import { goLive } from '@fourte/server/features/live/liveSessions';
import { createLog } from '@fourte/server/services/log';
import { say, startPair } from './chat.js';
import { classOf } from './content.js';
import { uploadPhoto } from './photos.js';
import { logOf, storeRecords } from './records.js';
import { startServer } from './server.js';
import { addCrowd, contentOf, PAID } from './worldRows.js';

/** Marks whatever no other member may read. */
export const PRIVATE = 'for-her-eyes';

async function addHerThings(server, { ana, bea, conversationId }, rows) {
  const post = async (text) => ana.ask('POST /posts', { text, photoUrl: await uploadPhoto(ana) });
  const [openPost, hiddenPost] = [await post('Day one done'), await post(PRIVATE)];
  await bea.ask(`POST /posts/${hiddenPost.id}/comments`, { text: PRIVATE });
  await setHidden(server.context, hiddenPost.id, true);
  const [message] = await say(server.url, bea, conversationId, PRIVATE);
  const [logId] = await storeRecords(ana, 'workoutLog', Array(rows).fill(logOf({ note: PRIVATE })));
  return { postId: openPost.id, hiddenPostId: hiddenPost.id, messageId: message.id, logId };
}

/**
 * A server on which every route has something to give Ana, a subscriber who talks with Bea.
 * Her logs, the recipes, the feed and most other lists have about `rows` rows.
 */
export async function startWorld(rows) {
  const lastMailTo = new Map();
  const server = await startServer({
    content: contentOf(rows),
    // Calling every route reports a crash too, and that warning would look like a real one.
    log: createLog({ level: 'error' }),
    mailer: { send: async ({ to, text }) => lastMailTo.set(to, text) },
  });
  await server.context.media.save(classOf().video, (file) => writeFile(file, `"${PAID}"`));
  await goLive(server.context, 'live-0', `${server.url}/${PAID}.m3u8`);
  const pair = await startPair(server);
  const world = { ...server, ...pair, ...(await addHerThings(server, pair, rows)), lastMailTo };
  await addCrowd(world, rows);
  return world;
}
