import { DAY_MS, localDay } from '../basics/days.js';
import { withRange } from './timeRanges.js';

// A draft is a workout that she has begun and not yet logged. `workoutDraftSchema` lists its fields.

const GLANCE_SEC = 30;

export const wholeVideo = (lengthSec) => [{ startSec: 0, endSec: lengthSec }];

const datedAt = (now) => ({ startedAt: new Date(now).toISOString(), day: localDay(now) });

export const newDraft = (id, now) => ({
  id,
  ...datedAt(now),
  limitMin: null,
  parts: [],
  positionSec: 0,
  hasEnded: false,
  played: [],
  playedSec: 0,
  sets: {},
  loads: {},
  answers: {},
});

export const isSameClass = (a, b) => a.classId === b.classId && a.liveSessionId === b.liveSessionId;

/** A class that she only glanced at, and left with Back, isn't offered again. */
export const isWorthKeeping = ({ isKept, positionSec, playedSec, sets, loads, answers }) =>
  isKept ||
  Math.max(positionSec, playedSec) >= GLANCE_SEC ||
  Object.keys({ ...sets, ...loads, ...answers }).length > 0;

/** What changes when she begins or resumes playing: the workout now counts on that day. A live class happens once. */
export function resumedAt(draft, now) {
  if (draft.liveSessionId || draft.day === localDay(now)) return {};
  const { day, ...answers } = draft.answers;
  return { ...datedAt(now), answers };
}

/** What changes once a stretch of the video has played. `playedSec` counts repeats, and `played` doesn't. */
export function afterPlaying(draft, { fromSec, toSec }) {
  const playedSec = draft.playedSec + toSec - fromSec;
  // A live stream's own time starts anew whenever she joins.
  if (draft.liveSessionId) return { playedSec };
  const stretch = { startSec: Math.floor(fromSec), endSec: Math.ceil(toSec) };
  return { playedSec, played: withRange(draft.played, stretch) };
}

/** A download that locks in the middle of a class plays on for a day after she last opened it unlocked. */
export const mayFinishDownload = ({ unlockedAt }, now) => now < unlockedAt + DAY_MS;

/** Release 1.0 kept how long she played but not where, and could keep a field that she had cleared. */
function upgraded(draft) {
  if (draft.played) return draft;
  // Its id may belong to a log by now, so it gets a new one when it is opened.
  const { id, furthestSec, durationMin, ...kept } = draft;
  const completed = (load) =>
    load && { ...load, kg: load.kg ?? 0, reps: load.reps ?? load.targetReps ?? 0 };
  return {
    ...kept,
    updatedAt: draft.startedAt,
    positionSec: draft.liveSessionId ? 0 : draft.positionSec,
    limitMin: null,
    parts: wholeVideo(durationMin * 60),
    played: draft.liveSessionId ? [] : wholeVideo(Math.min(draft.playedSec, furthestSec)),
    answers: Object.fromEntries(
      Object.entries(draft.answers).filter(([, answer]) => answer !== null),
    ),
    sets: {},
    loads: Object.fromEntries(
      Object.entries(draft.loads).map(([exercise, load]) => [exercise, completed(load)]),
    ),
  };
}

/**
 * Her newest draft of each class, latest first, from those that this device stores each second and
 * those that sync. One that has synced and is no longer among them was logged or discarded elsewhere.
 */
export function latestDrafts(onDevice, synced) {
  const isOpen = ({ id, hasSynced }) => !hasSynced || synced.some((draft) => draft.id === id);
  const open = onDevice.filter(isOpen).map(upgraded);
  // Its video links stay on the device that was given them.
  const withLinks = (draft) => ({
    ...open.find(({ id }) => id === draft.id),
    ...draft,
    hasSynced: true,
  });
  // A glance on this device doesn't hide a workout from another.
  const drafts = [...open, ...synced.map(withLinks)].sort(
    (a, b) =>
      isWorthKeeping(b) - isWorthKeeping(a) || Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  return drafts.filter((draft) => draft === drafts.find((other) => isSameClass(other, draft)));
}
