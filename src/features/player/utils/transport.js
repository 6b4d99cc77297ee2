import { nextMoveStart, previousMoveStart } from '@fourte/rules/classes/timeline';

export const SKIP_SEC = 10;

/** The ways to move through a class, for both its buttons and its keys. */
export const transportFor = (playback, steps) => ({
  back: () => playback.seekBy(-SKIP_SEC),
  forward: () => playback.seekBy(SKIP_SEC),
  previousMove: () => playback.seekTo(previousMoveStart(steps, playback.current().positionSec)),
  nextMove: () => playback.seekTo(nextMoveStart(steps, playback.current().positionSec)),
});
