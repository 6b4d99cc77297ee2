import { DAY_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { closeOf } from '@fourte/rules/live/live';
import { attachReplay, goLive } from '@fourte/server/features/live/liveSessions';
import { publish } from './seedOnce.js';

const DURATION_MIN = 30;
const REPLAY_CLASS_ID = 'squat-school';

// Time is cut into slots as long as a class stays live, so each class opens as the last one closes.
const SLOT_MS = closeOf({ startsAt: 0, durationMin: DURATION_MIN });
const SLOTS_A_DAY = DAY_MS / SLOT_MS;

const SAMPLE_CLASSES = [
  ['Barre Burn', 'Small moves and long holds. Bring a chair for balance.'],
  ['Strong Together', 'Full-body strength at a steady pace. Dumbbells are optional.'],
  ['Core and Posture', 'Pilates for a strong middle. All you need is a mat.'],
  ['Low-Impact Cardio', 'Get your heart going, with no jumping and no equipment.'],
  ['Legs and Glutes', 'Squats, bridges and lunges. Add a band if you have one.'],
];

function sessionIn(slot) {
  const [title, description] = SAMPLE_CLASSES[slot % SAMPLE_CLASSES.length];
  const startsAt = new Date(slot * SLOT_MS).toISOString();
  return { id: `sample-${slot}`, title, description, startsAt, durationMin: DURATION_MIN };
}

const currentSlot = ({ now }) => Math.floor(now() / SLOT_MS);

/** Publishes a sample class that has ended, one that is playing and some to come. */
export async function publishLiveSchedule(context) {
  const slot = currentSlot(context);
  const eveningIn = (days) => slot - (slot % SLOTS_A_DAY) + (days + 0.75) * SLOTS_A_DAY;
  const ended = sessionIn(slot - 1);
  const open = [slot, slot + 1, eveningIn(1), eveningIn(2), eveningIn(3)].map(sessionIn);
  await publish(context, { liveSessions: [ended, ...open] });
  await attachReplay(context, ended.id, REPLAY_CLASS_ID);
  for (const { id } of open) {
    await goLive(context, id, `${context.settings.publicUrl}/sample-live/stream.m3u8`);
  }
}

/** Does so again as each class closes, for as long as the process runs. */
export async function keepLiveScheduleCurrent(context) {
  let publishedSlot;
  async function catchUp() {
    const slot = currentSlot(context);
    if (slot !== publishedSlot) await publishLiveSchedule(context);
    publishedSlot = slot;
  }

  await catchUp();
  const warn = (err) => context.log.warn({ err }, 'The sample live schedule wasn’t updated');
  setInterval(() => catchUp().catch(warn), MINUTE_MS).unref();
}
