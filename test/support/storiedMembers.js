// Three members with up to eight simulated weeks behind them, for looking at on screen.
import { addDays, daysBetween, localDay, mondayOf } from '@fourte/rules/basics/days';
import { viewOfSamples } from './catalogView.js';
import { inPounds } from './loads.js';
import { enrollmentOf, storeRecords } from './records.js';
import { simulateMember } from './simulatedMember.js';

const FOUR_DAYS = { daysPerWeek: 4, weekdays: [1, 2, 4, 6] };

// `events` are changes to her profile, by how many days after her first they happen.
const STORIES = {
  beginner: {
    answers: { ...FOUR_DAYS, ...inPounds(5, 8, 12), level: 'beginner', goEasyOn: [] },
    events: () => ({}),
  },
  interrupted: {
    answers: {
      ...FOUR_DAYS,
      units: 'metric',
      dumbbellsKg: [2, 4, 6, 10, 12],
      level: 'intermediate',
      goEasyOn: ['knees'],
    },
    events(dayAt) {
      const illness = { reason: 'ill', from: dayAt(17), to: dayAt(22) };
      const trip = { reason: 'resting', from: dayAt(36), to: dayAt(51) };
      return { 17: { breaks: [illness] }, 36: { breaks: [illness, trip] } };
    },
  },
  expecting: {
    answers: { ...FOUR_DAYS, ...inPounds(8, 20), level: 'advanced', goEasyOn: [] },
    events: (dayAt) => ({ 30: { goEasyOn: ['pregnancy'], dueDate: dayAt(250) } }),
  },
};

/** Signs up the member of one of the stories, who is now in her `week` of the method. */
export async function signUpWithStory(server, story, week = 8) {
  const catalog = viewOfSamples(Date.now());
  const today = localDay(Date.now());
  const firstDay = addDays(mondayOf(today), 7 * (1 - week));
  const events = STORIES[story].events((offset) => addDays(firstDay, offset));
  const { profile, logs } = simulateMember(Object.keys(STORIES).indexOf(story), catalog, {
    firstDay,
    days: daysBetween(firstDay, today),
    answers: STORIES[story].answers,
    events: (morning) => events[daysBetween(firstDay, morning.today)],
  });

  const answers = { ...profile, equipment: profile.ownEquipment };
  const member = await server.signUp({ subscribed: true, answers });
  await storeRecords(member, 'break', profile.breaks);
  let lastLogId;
  for (const block of catalog.blocks) {
    const done = logs.splice(0, block.days.length);
    if (done.length === 0) break;
    const [enrollmentId] = await storeRecords(member, 'enrollment', [
      enrollmentOf(block.id, done[0].day),
    ]);
    const counted = done.map((log, index) => ({ ...log, enrollmentId, dayIndex: index + 1 }));
    const logIds = await storeRecords(member, 'workoutLog', counted);
    lastLogId = logIds[done.findLastIndex(({ loads }) => loads.length > 0)];
  }
  return { ...member, lastLogId };
}
