import { toClockSec } from '@fourte/rules/classes/classLength';
import { isLocked } from '@fourte/rules/plans/entitlement';
import Lock from '@lucide/icons/icons/lock';
import Play from '@lucide/icons/icons/play';
import { useEntitlement } from '../../state/useEntitlement';
import { useOfferClass } from '../../state/useOfferedClass';
import { useWorkoutDrafts } from '../../state/useWorkoutDrafts';
import { formatSeconds } from '../../utils/format';
import { Button } from '../controls/Button';

/** Says what a tap will do: start the class under `label`, resume it, log it, or meet its lock. */
export function PlayButton({ lesson, label, ...button }) {
  const { entitled } = useEntitlement();
  const draft = useWorkoutDrafts().find(({ classId }) => classId === lesson.id);
  useOfferClass(lesson.id, draft?.positionSec ?? 0);
  if (draft?.hasEnded) return <Button label="Log this workout" {...button} />;
  if (draft) {
    return (
      <Button
        icon={Play}
        label={`Resume at ${formatSeconds(toClockSec(draft, draft.positionSec))}`}
        {...button}
      />
    );
  }
  return <Button icon={isLocked(lesson, entitled) ? Lock : Play} label={label} {...button} />;
}
