import { countOf } from '@fourte/rules/basics/text';
import { judgeFit } from '@fourte/rules/classes/fit';
import { countRises } from '@fourte/rules/loads/overload';
import { describeEquipment } from '@fourte/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { FitNote } from '@/shared/components/training/FitNote';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useClassQuery } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useExerciseHistories } from '@/shared/state/useWorkoutLogs';
import { dotted } from '@/shared/utils/format';
import { PlanCard } from './PlanCard';

/** A class that one tap starts. */
export function WorkoutCard({ lesson, programDay, children, ...card }) {
  const navigation = useNavigation();
  const play = usePlayClass();
  const { profile } = useProfile();
  const histories = useExerciseHistories();
  // Fetching its moves here also means that Start has the video's address at hand.
  const rises = countRises(useClassQuery(lesson.id).data?.moves ?? [], histories, profile);
  return (
    <PlanCard
      {...card}
      picture={lesson.thumbUrl}
      title={lesson.title}
      detail={dotted(
        `${lesson.durationMin} min`,
        describeEquipment(lesson.equipment),
        rises > 0 && countOf(rises, 'move goes up', 'moves go up'),
      )}
      note={<FitNote fit={judgeFit(lesson, profile)} />}
      onOpen={() => navigation.navigate('ClassDetail', { classId: lesson.id, ...programDay })}
    >
      <PlayButton lesson={lesson} label="Start workout" onPress={() => play(lesson, programDay)} />
      {children}
    </PlanCard>
  );
}
