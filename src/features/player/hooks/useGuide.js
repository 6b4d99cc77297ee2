import { personalClass } from '@fourte/rules/classes/personalClass';
import { intervalAt, intervalsOf } from '@fourte/rules/workouts/intervals';
import { setsOf } from '@fourte/rules/workouts/sets';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { onHerClock, withExtraRest } from '../utils/classClock';
import { usePlaybackValue } from './usePlayback';
import { useDraftField } from './useWorkoutDraft';

/** A class as she does it in this workout: `{personal, sets, intervals}`. Null without a class, as when it is live. */
export function useWorkoutClass(lesson, draft) {
  const profile = useTrainingProfile();
  const histories = useExerciseHistories();
  const limitMin = useDraftField(draft, 'limitMin');
  const notedSets = useDraftField(draft, 'sets');
  const loads = useDraftField(draft, 'loads');
  const personal = useMemo(
    () => lesson && personalClass(lesson, profile, limitMin),
    [lesson, profile, limitMin],
  );
  return useMemo(() => {
    if (!personal) return null;
    const sets = setsOf(personal, { sets: notedSets, loads }, histories, profile);
    return { personal, sets, intervals: intervalsOf(personal, sets) };
  }, [personal, notedSets, loads, histories, profile]);
}

/**
 * Follows a video as her class. `playback` gains extra rest, and `clock` is the same on her clock.
 * `guide` is that of `useWorkoutClass` with the `interval` under way, and redraws only when that changes.
 */
export function useGuide({ playback, source }, draft) {
  const lengthSec = usePlaybackValue(playback, (state) => Math.round(state.lengthSec));
  const lesson = useMemo(
    () => (source.isLive ? null : { ...source.lesson, lengthSec }),
    [source, lengthSec],
  );
  const workoutClass = useWorkoutClass(lesson, draft);
  const personal = workoutClass?.personal;

  const [restable] = useState(() => withExtraRest(playback));
  // The class mustn't start again by itself once she has left the app.
  useEffect(() => {
    const stopWatching = focusManager.subscribe((isFocused) => !isFocused && restable.endRest());
    return () => {
      stopWatching();
      restable.endRest();
    };
  }, [restable]);
  const clock = useMemo(
    () => (personal ? onHerClock(restable, personal) : restable),
    [restable, personal],
  );

  useEffect(() => {
    if (!personal) return;
    playback.setParts(personal.minutes && personal.parts);
    draft.change({ parts: personal.parts });
  }, [playback, draft, personal]);

  const interval = usePlaybackValue(
    clock,
    ({ positionSec }) => workoutClass && intervalAt(workoutClass.intervals, positionSec),
  );
  return { playback: restable, clock, guide: workoutClass && { ...workoutClass, interval } };
}
