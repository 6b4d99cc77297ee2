import { nextMoveStart, previousMoveStart } from '@fourte/rules/classes/timeline';

export const SKIP_SEC = 10;

/** The ways to move through a class, for both its buttons and its keys. */
export function transportFor(clock, intervals) {
  const stops = intervals.filter(({ kind }) => kind !== 'rest');
  const goTo = (startOf) =>
    stops.length > 1 && (() => clock.seekTo(startOf(stops, clock.current().positionSec)));
  return {
    back: () => clock.seekBy(-SKIP_SEC),
    forward: () => clock.seekBy(SKIP_SEC),
    previousMove: goTo(previousMoveStart),
    nextMove: goTo(nextMoveStart),
    skipsBy: stops[0].step ? 'move' : 'section',
  };
}
