import { stepIndexAt } from '@fourte/rules/classes/timeline';
import { usePlaybackValue } from './usePlayback';

/** The step under way, or during a rest the coming one. It redraws only when that changes. */
export function useCurrentStep(playback, steps) {
  const index = usePlaybackValue(playback, ({ positionSec }) => stepIndexAt(steps, positionSec));
  const isResting = usePlaybackValue(
    playback,
    ({ positionSec }) => positionSec < steps[stepIndexAt(steps, positionSec)].startSec,
  );
  return { step: steps[index], nextStep: steps[index + 1], isResting };
}
