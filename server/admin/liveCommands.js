import { MAX_LIVE_MIN } from '@fourte/rules/live/live';
import { instant, wholeBetween } from '@fourte/rules/schemas/fields';
import {
  attachReplay,
  cancelLive,
  extendLive,
  goLive,
  moveLive,
} from '../features/live/liveSessions.js';
import { parsedBy, withContext } from './commandParts.js';
import { timeIn } from './output.js';

const LIVE_ID = ['<live-id>', 'the id of an imported live class'];

const parseMinutes = (text) => parsedBy(wholeBetween(1, MAX_LIVE_MIN))(Number(text));

async function setStream(context, id, streamUrl, { unchecked }) {
  const { title, startsAt } = await goLive(context, id, streamUrl, { check: !unchecked });
  const when = startsAt > context.now() ? `from ${timeIn(context.settings, startsAt)}` : 'now';
  return `"${title}" plays this stream ${when}.`;
}

async function move(context, id, newStart) {
  const { title, startsAt } = await moveLive(context, id, newStart);
  return `"${title}" now starts at ${timeIn(context.settings, startsAt)}.`;
}

async function extend(context, id, minutes) {
  const { title, durationMin } = await extendLive(context, id, minutes);
  return `"${title}" now lasts ${durationMin} minutes.`;
}

const cancel = async (context, id) => `"${(await cancelLive(context, id)).title}" is canceled.`;

async function setReplay(context, id, classId) {
  const { title, replayClassId } = await attachReplay(context, id, classId);
  return `The replay of "${title}" is ${replayClassId}.`;
}

export function addLiveCommands(program) {
  program
    .command('go-live')
    .description('give a live class its stream, or a new one, before or after it starts')
    .argument(...LIVE_ID)
    .argument('<stream-url>', 'the https address of its HLS playlist')
    .option('--unchecked', 'take an address that isn’t streaming yet')
    .action(withContext(setStream));
  program
    .command('move-live')
    .description('give a live class a new start, also if it was canceled')
    .argument(...LIVE_ID)
    .argument('<start>', 'a time with its zone, like 2027-01-04T18:30-05:00', parsedBy(instant))
    .action(withContext(move));
  program
    .command('extend-live')
    .description('make a live class longer')
    .argument(...LIVE_ID)
    .argument('<minutes>', 'how many minutes to add', parseMinutes)
    .action(withContext(extend));
  program
    .command('cancel-live')
    .description('cancel a live class, before or after it starts')
    .argument(...LIVE_ID)
    .action(withContext(cancel));
  program
    .command('replay')
    .description('attach a class to a live class as its replay')
    .argument(...LIVE_ID)
    .argument('<class-id>', 'the id of the imported recording')
    .action(withContext(setReplay));
}
