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
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useClasses } from '@/shared/state/useCatalog';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange, colorOfWorkout, colors } from '@/shared/theme';
import { dotted } from '@/shared/utils/format';
import { nextLessonOf } from '../utils/plannedLessons';
import { PlanCard } from './PlanCard';
import { WorkoutCard } from './WorkoutCard';

/** What her active program holds for today: its next workout, the optional class, or rest. */
export function ActivePlan({ plan, onOpenProgram }) {
  const { enrollment, schedule, extra, today } = plan;
  const { logs } = useWorkoutLogs();
  const play = usePlayClass();
  const { query } = useClasses();
  const { program } = enrollment;
  const [{ day, date }] = schedule;
  const lesson = nextLessonOf(plan);
  if (!lesson) return <Loaded query={query} />;

  const programDay = programDayOf(enrollment, day);
  const planChip = <Chip label="See plan" onPress={onOpenProgram} />;
  if (date === today) {
    return (
      <WorkoutCard
        lesson={lesson}
        programDay={programDay}
        color={colorOfWorkout(day.dayIndex)}
        eyebrow={dotted(
          program.blockNumber ? `Block ${program.blockNumber}` : program.title,
          describeDay(program, day),
        )}
      >
        <View style={arrange.wrap}>
          <ShortOnTimeChip enrollment={enrollment} day={day} lesson={lesson} />
          {planChip}
        </View>
      </WorkoutCard>
    );
  }
  if (extra?.date === today) {
    return (
      <WorkoutCard lesson={extra.lesson} eyebrow="Your optional fifth day">
        <View style={arrange.wrap}>{planChip}</View>
      </WorkoutCard>
    );
  }

  const hasTrained = logs.some((log) => log.day === today);
  return (
    <PlanCard
      color={colors.success}
      eyebrow={nameOf(program)}
      title={hasTrained ? 'Done for today' : 'Rest day'}
      detail={`Rest is when you get stronger.\n${describeWhen(date, today)}: ${day.title ?? lesson.title}, ${lesson.durationMin} min.`}
    >
      <View style={arrange.wrap}>
        <Chip label="Train anyway" onPress={() => play(lesson, programDay)} />
        {planChip}
      </View>
    </PlanCard>
  );
}
