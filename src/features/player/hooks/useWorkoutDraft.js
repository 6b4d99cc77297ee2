import { check } from '@fourte/rules/schemas/check';
import { workoutDraftSchema } from '@fourte/rules/schemas/workoutDraft';
import {
  afterPlaying,
  isSameClass,
  isWorthKeeping,
  latestDrafts,
  newDraft,
  resumedAt,
} from '@fourte/rules/workouts/workoutDraft';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { createListeners } from '@/lib/listeners';
import { newId } from '@/lib/newId';
import { reportProblem } from '@/services/reportProblem';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { readDrafts, WORKOUT_DRAFTS_KEY } from '@/shared/state/useWorkoutDrafts';

const KIND = 'workoutDraft';
const SYNC_EVERY_SEC = 30;

/**
 * The workout under way. The device stores it each second, so that a reload or a killed app loses nothing.
 * It syncs less often: every half minute of play, at a pause, and when she leaves.
 *
 * @param subject - `{classId, liveSessionId}`, and any fields that replace those of her earlier draft.
 */
function openDraft({ values, records, clock }, subject) {
  const isThisClass = (other) => isSameClass(other, subject);
  const listeners = createListeners();
  let draft = {
    ...newDraft(newId(), clock.now()),
    ...readDrafts({ values, records }).find(isThisClass),
    ...subject,
  };
  let isClosed = false;
  // Without news, a tab that was left open would bring back a workout that she has logged elsewhere.
  let syncedJson = draft.hasSynced && JSON.stringify(check(workoutDraftSchema, draft).value);

  const store = (...kept) =>
    values.update([WORKOUT_DRAFTS_KEY], (onDevice = []) => [
      ...kept,
      ...latestDrafts(onDevice, records.list(KIND)).filter(
        (other) => !isThisClass(other) && isWorthKeeping(other),
      ),
    ]);

  function change(changes) {
    draft = { ...draft, ...changes, updatedAt: new Date(clock.now()).toISOString() };
    if (!isClosed) store(draft).catch(reportProblem);
    listeners.notify();
  }

  function sync() {
    const { value } = check(workoutDraftSchema, draft);
    if (isClosed || !value || !isWorthKeeping(draft) || JSON.stringify(value) === syncedJson) {
      return;
    }
    syncedJson = JSON.stringify(value);
    records
      .save(KIND, [{ ...JSON.parse(syncedJson), id: draft.id }])
      .then(() => change({ hasSynced: true }), reportProblem);
  }

  return {
    current: () => draft,
    subscribe: listeners.subscribe,
    change,
    sync,

    /** Counts what really plays, and keeps her place. Returns what stops it. */
    follow(playback) {
      let isResuming = false;
      let syncedAtSec = draft.playedSec;
      change(draft.hasEnded ? {} : resumedAt(draft, clock.now()));

      const stopCounting = playback.onPlayed((stretch) => {
        if (isResuming) draft = { ...draft, ...resumedAt(draft, clock.now()) };
        isResuming = false;
        draft = { ...draft, ...afterPlaying(draft, stretch) };
        if (draft.playedSec < syncedAtSec + SYNC_EVERY_SEC) return;
        syncedAtSec = draft.playedSec;
        sync();
      });

      let before = playback.current();
      const stopFollowing = playback.subscribe((state) => {
        const { positionSec, hasEnded, isPlaying } = state;
        const hasStopped = (before.isPlaying && !isPlaying) || (hasEnded && !before.hasEnded);
        const isNews =
          Math.floor(positionSec) !== Math.floor(before.positionSec) ||
          hasEnded !== before.hasEnded;
        before = state;
        if (isNews || hasStopped) change(draft.liveSessionId ? {} : { positionSec, hasEnded });
        if (!hasStopped) return;
        isResuming = true;
        sync();
      });

      return () => {
        stopCounting();
        stopFollowing();
      };
    },

    /** Once it is logged or discarded. */
    async remove() {
      isClosed = true;
      const syncedIds = records
        .list(KIND)
        .filter(isThisClass)
        .map(({ id }) => id);
      // A sync of a moment ago may not be in the list yet.
      const ownIds = syncedJson ? [draft.id] : [];
      await Promise.all([records.remove(KIND, [...syncedIds, ...ownIds]), store()]);
    },
  };
}

/** See `openDraft`. It is opened once, and its changes redraw nothing. */
export function useWorkoutDraft(subject) {
  const { values, records } = useMemberData();
  const { clock } = useServices();
  const [draft] = useState(() => openDraft({ values, records, clock }, subject));
  useEffect(() => {
    const stopWatching = focusManager.subscribe((isFocused) => !isFocused && draft.sync());
    return () => {
      stopWatching();
      draft.sync();
    };
  }, [draft]);
  return draft;
}

/** One field of a draft. The component redraws only when that field changes. */
export const useDraftField = (draft, field) =>
  useSyncExternalStore(draft.subscribe, () => draft.current()[field]);
