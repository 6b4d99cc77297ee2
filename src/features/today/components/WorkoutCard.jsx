import { countOf } from '@fourte/rules/basics/text';
import { judgeFit } from '@fourte/rules/classes/fit';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { countRises } from '@fourte/rules/loads/overload';
import { describeEquipment } from '@fourte/rules/vocabulary';
import { isLowDay } from '@fourte/rules/workouts/logAnswers';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import {
  describeLaterLessons,
  describeOvertime,
  lessonsLeftIn,
  workoutLinkOf,
} from '@/features/programs/utils/workoutLink';
import { Chip } from '@/shared/components/controls/Chip';
import { FitNote } from '@/shared/components/training/FitNote';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useClassQuery } from '@/shared/state/useCatalog';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { historiesOf, useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { TodayCard } from './TodayCard';

function useRiseCount({ id }, limit, profile) {
  // The count reads her whole history, so it waits until her workout is on the screen.
  const logs = useDeferredValue(useWorkoutLogs().logs, null);
  // Fetching its moves here also means that Start has the video's address at hand.
  const { data: detail } = useClassQuery(id);
  return useMemo(() => {
    if (!detail || !logs) return 0;
    return countRises(personalClass(detail, profile, limit).moves, historiesOf(logs), profile);
  }, [detail, limit, logs, profile]);
}

/**
 * Today's workout, which one tap starts. Its children are chips beside "Adjust today".
 *
 * @param props.workout - `{lesson, enrollment?, day?, left?, why?}`.
 */
export function WorkoutCard({ workout, onAdjust, children, ...card }) {
  const { lesson, why } = workout;
  const navigation = useNavigation();
  const play = usePlayClass();
  const profile = useTrainingProfile();
  const [{ limit, minutes }] = lessonsLeftIn(workout, profile);
  const rises = useRiseCount(lesson, limit, profile);
  const link = workoutLinkOf(workout, profile);
  const lines = [
    joinFacts(
      `${minutes} min`,
      describeEquipment(lesson.equipment),
      isLowDay(profile) && 'Lighter today',
    ),
    describeLaterLessons(workout, profile),
    describeOvertime(workout, profile),
    why ?? (rises > 0 && `You’re ready for more on ${countOf(rises, 'move')}.`),
  ];
  return (
    <TodayCard
      {...card}
      picture={lesson.thumbUrl}
      title={lesson.title}
      detail={lines.filter(Boolean).join('\n')}
      note={<FitNote brief fit={judgeFit(lesson, profile)} />}
      onOpen={() => navigation.navigate('ClassDetail', { classId: lesson.id, ...link })}
    >
      <PlayButton lesson={lesson} label="Start workout" onPress={() => play(lesson, link)} />
      <View style={arrange.wrap}>
        <Chip label="Adjust today" onPress={onAdjust} />
        {children}
      </View>
    </TodayCard>
  );
}
