import { attachReplay, goLive } from '../features/live/liveSessions.js';
import { withContext } from './commandParts.js';

const LIVE_ID = ['<live-id>', 'the id of an imported live class'];

async function setStream(context, id, streamUrl) {
  const { title, startsAt } = await goLive(context, id, streamUrl);
  const when = startsAt > context.now() ? `from ${startsAt.toISOString()}` : 'now';
  return `"${title}" plays this stream ${when}.`;
}

async function setReplay(context, id, classId) {
  const { title, replayClassId } = await attachReplay(context, id, classId);
  return `The replay of "${title}" is ${replayClassId}.`;
}

export function addLiveCommands(program) {
  program
    .command('go-live')
    .description('give a live class its stream, before or after it starts')
    .argument(...LIVE_ID)
    .argument('<stream-url>', 'the https address of its HLS playlist')
    .action(withContext(setStream));
  program
    .command('replay')
    .description('attach a class to a live class as its replay')
    .argument(...LIVE_ID)
    .argument('<class-id>', 'the id of the imported recording')
    .action(withContext(setReplay));
}
