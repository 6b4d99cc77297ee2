import { countOf } from '@fourte/rules/basics/text';
import { judgeFit } from '@fourte/rules/classes/fit';
import { countRises } from '@fourte/rules/loads/overload';
import { describeEquipment } from '@fourte/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ShortOnTimeChip } from '@/features/programs/components/ShortOnTimeChip';
import {
  describeDay,
  describeWhen,
  nameOf,
  programDayOf,
} from '@/features/programs/utils/programWords';
import { Chip } from '@/shared/components/controls/Chip';
import { Loaded } from '@/shared/components/status/Loaded';
import { FitNote } from '@/shared/components/training/FitNote';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useClasses, useClassQuery } from '@/shared/state/useCatalog';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { useExerciseHistories, useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange, colorOfWorkout, colors } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { nextLessonOf } from '../utils/scheduledLessons';
import { TodayCard } from './TodayCard';

/** A class that one tap starts. */
function WorkoutCard({ lesson, programDay, children, ...card }) {
  const navigation = useNavigation();
  const play = usePlayClass();
  const profile = useTrainingProfile();
  const histories = useExerciseHistories();
  // Fetching its moves here also means that Start has the video's address at hand.
  const rises = countRises(useClassQuery(lesson.id).data?.moves ?? [], histories, profile);
  return (
    <TodayCard
      {...card}
      picture={lesson.thumbUrl}
      title={lesson.title}
      detail={joinFacts(
        `${lesson.durationMin} min`,
        describeEquipment(lesson.equipment),
        rises > 0 && countOf(rises, 'move goes up', 'moves go up'),
      )}
      note={<FitNote fit={judgeFit(lesson, profile)} />}
      onOpen={() => navigation.navigate('ClassDetail', { classId: lesson.id, ...programDay })}
    >
      <PlayButton lesson={lesson} label="Start workout" onPress={() => play(lesson, programDay)} />
      {children}
    </TodayCard>
  );
}

/** What her active program holds for today: its next workout, the optional class, or rest. */
export function ActiveProgram({ agenda, onOpenProgram }) {
  const { enrollment, schedule, extra, today } = agenda;
  const { logs } = useWorkoutLogs();
  const play = usePlayClass();
  const { query } = useClasses();
  const { program } = enrollment;
  const [{ day, date }] = schedule;
  const lesson = nextLessonOf(agenda);
  if (!lesson) return <Loaded query={query} />;

  const programDay = programDayOf(enrollment, day);
  const programChip = <Chip label="See program" onPress={onOpenProgram} />;
  if (date === today) {
    return (
      <WorkoutCard
        lesson={lesson}
        programDay={programDay}
        color={colorOfWorkout(day.dayIndex)}
        eyebrow={joinFacts(
          program.blockNumber ? `Block ${program.blockNumber}` : program.title,
          describeDay(program, day),
        )}
      >
        <View style={arrange.wrap}>
          <ShortOnTimeChip enrollment={enrollment} day={day} lesson={lesson} />
          {programChip}
        </View>
      </WorkoutCard>
    );
  }
  if (extra?.date === today) {
    return (
      <WorkoutCard lesson={extra.lesson} eyebrow="Your optional fifth day">
        <View style={arrange.wrap}>{programChip}</View>
      </WorkoutCard>
    );
  }

  const hasTrained = logs.some((log) => log.day === today);
  return (
    <TodayCard
      color={colors.success}
      eyebrow={nameOf(program)}
      title={hasTrained ? 'Done for today' : 'Rest day'}
      detail={`Rest is when you get stronger.\n${describeWhen(date, today)}: ${day.title ?? lesson.title}, ${lesson.durationMin} min.`}
    >
      <View style={arrange.wrap}>
        <Chip label="Train anyway" onPress={() => play(lesson, programDay)} />
        {programChip}
      </View>
    </TodayCard>
  );
}
