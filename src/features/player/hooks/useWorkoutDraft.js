import { localDay } from '@fourte/rules/basics/days';
import { isWorthKeeping, keepsItsStart } from '@fourte/rules/workouts/workoutDraft';
import { useState } from 'react';
import { newId } from '@/lib/newId';
import { reportProblem } from '@/services/reportProblem';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { WORKOUT_DRAFTS_KEY } from '@/shared/state/useWorkoutDrafts';

// Video time may run this far ahead of the clock between two updates and still not be a seek.
const SEEK_SLACK_SEC = 1.5;

/**
 * The workout under way, kept on the device so that a reload or a killed app loses nothing.
 * The draft's id becomes the log's, so saving twice makes one log.
 *
 * @param subject - `{classId, liveSessionId, title, durationMin}`, and the program day if she came from one.
 */
function openDraft({ values, clock }, subject) {
  const isSame = ({ classId, liveSessionId }) =>
    classId === subject.classId && liveSessionId === subject.liveSessionId;
  const earlier = values.get(WORKOUT_DRAFTS_KEY)?.find(isSame);
  const start = { startedAt: new Date(clock.now()).toISOString(), day: localDay(clock.now()) };
  let draft = {
    id: newId(),
    positionSec: 0,
    furthestSec: 0,
    playedSec: 0,
    hasEnded: false,
    loads: {},
    answers: {},
    ...start,
    ...earlier,
    ...subject,
  };
  if (!keepsItsStart(draft)) draft = { ...draft, ...start };
  let isClosed = false;

  const store = (...kept) =>
    values.update([WORKOUT_DRAFTS_KEY], (drafts = []) => [
      ...kept,
      ...drafts.filter((other) => !isSame(other) && isWorthKeeping(other)),
    ]);

  function change(changes) {
    draft = { ...draft, ...changes };
    if (!isClosed) store(draft).catch(reportProblem);
  }

  return {
    current: () => draft,
    change,

    /** Counts what she plays, and stores her place each second. Returns what stops it. */
    follow(playback) {
      let updatedAt = Date.now();
      change({});
      return playback.subscribe(({ positionSec, isPlaying, hasEnded }) => {
        const advance = positionSec - draft.positionSec;
        const isSeek =
          !isPlaying || advance < 0 || advance > (Date.now() - updatedAt) / 1000 + SEEK_SLACK_SEC;
        const playedSec = draft.playedSec + (isSeek ? 0 : advance);
        // A live stream's own time says nothing of how much of the class she saw.
        const furthestSec = draft.liveSessionId
          ? playedSec
          : Math.max(draft.furthestSec, positionSec);
        const isNews =
          Math.floor(positionSec) !== Math.floor(draft.positionSec) || hasEnded !== draft.hasEnded;
        updatedAt = Date.now();
        draft = { ...draft, positionSec, playedSec, furthestSec, hasEnded };
        if (isNews) change({});
      });
    },

    /** Once it is logged or discarded. */
    remove() {
      isClosed = true;
      return store();
    },
  };
}

/** See `openDraft`. It is opened once, and its changes redraw nothing. */
export function useWorkoutDraft(subject) {
  const { values } = useMemberData();
  const { clock } = useServices();
  const [draft] = useState(() => openDraft({ values, clock }, subject));
  return draft;
}
