import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { Button } from '@/shared/components/Button';
import { useWorkoutDrafts } from '@/shared/state/useWorkoutDrafts';
import { formatSeconds } from '@/shared/utils/format';

export function PlayButton({ lesson, locked, ...button }) {
  const draft = useWorkoutDrafts().find(({ classId }) => classId === lesson.id);
  return (
    <Button
      icon={locked ? Lock : Play}
      label={draft ? `Resume at ${formatSeconds(draft.positionSec)}` : 'Play'}
      {...button}
    />
  );
}
