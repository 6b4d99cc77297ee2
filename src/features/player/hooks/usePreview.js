import { useEffect, useState } from 'react';
import { usePlaybackValue } from './usePlayback';

const DELAY_MS = 400;

/** A coming `move`, once its clip can load without slowing the class's own start, seek or change of move. */
export function usePreview(clock, move) {
  const [dueId, setDueId] = useState(null);
  const id = move?.id;
  const isWaiting = usePlaybackValue(clock, ({ isBuffering }) => isBuffering && id !== dueId);
  useEffect(() => {
    const timer = !isWaiting && setTimeout(setDueId, DELAY_MS, id);
    return () => clearTimeout(timer);
  }, [id, isWaiting]);
  return id === dueId ? move : null;
}
