import { judgeFit } from '@fourte/rules/classes/fit';
import { describeEquipment } from '@fourte/rules/vocabulary';
import { isLowDay } from '@fourte/rules/workouts/logAnswers';
import { useNavigation } from '@react-navigation/native';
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
import { laterPart } from '@/shared/state/useSecondLoad';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { arrange } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { TodayCard } from './TodayCard';

const ReadyForMore = laterPart((secondLoad) => secondLoad.ReadyForMore);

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
  const link = workoutLinkOf(workout, profile);
  const lines = [
    joinFacts(
      `${minutes} min`,
      describeEquipment(lesson.equipment),
      isLowDay(profile) && 'Lighter today',
    ),
    describeLaterLessons(workout, profile),
    describeOvertime(workout, profile),
    why,
  ];
  return (
    <TodayCard
      {...card}
      picture={lesson.thumbUrl}
      title={lesson.title}
      detail={
        <>
          {lines.filter(Boolean).join('\n')}
          {!why && <ReadyForMore classId={lesson.id} limit={limit} profile={profile} />}
        </>
      }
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
