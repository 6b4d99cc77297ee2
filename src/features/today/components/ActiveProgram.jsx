import { isLowDay } from '@fourte/rules/workouts/logAnswers';
import { View } from 'react-native';
import {
  describeDay,
  describeMinutes,
  describeWhen,
  nameOf,
  titleOfDay,
} from '@/features/programs/utils/programWords';
import { describeOvertime, workoutLinkOf } from '@/features/programs/utils/workoutLink';
import { Chip } from '@/shared/components/controls/Chip';
import { Loaded } from '@/shared/components/status/Loaded';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useClasses } from '@/shared/state/useCatalog';
import { laterPart } from '@/shared/state/useSecondLoad';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange, colorOfWorkout, colors } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { scheduledWorkoutOf } from '../utils/scheduledLessons';
import { TodayCard } from './TodayCard';
import { WorkoutCard } from './WorkoutCard';

const GentleClass = laterPart((secondLoad) => secondLoad.GentleClass);
const StandIns = laterPart((secondLoad) => secondLoad.StandIns);

function explainRest({ week, schedule: [next], schedule, today }) {
  if (week.isComplete) return 'That’s every workout for this week. Well done.';
  if (schedule.some(({ freedDates }) => freedDates?.includes(today))) {
    return 'You moved today’s workout.';
  }
  if (next.waitsForNextWeek) return 'Your next workout waits, to keep this week under three hours.';
  return 'Rest is when you get stronger.';
}

function RestCard({ agenda, workout, onOpenSheet, children }) {
  const { lesson, enrollment, day } = workout;
  const { today, schedule, profile } = agenda;
  const play = usePlayClass();
  const hasTrained = useWorkoutLogs().logs.some((log) => log.day === today && !log.activity);
  const [{ date, minutes }] = schedule;
  const next = [day.title ?? lesson?.title ?? titleOfDay(day), describeMinutes(minutes)];
  return (
    <TodayCard
      color={colors.success}
      eyebrow={nameOf(enrollment.program)}
      title={hasTrained ? 'Done for today' : 'Rest day'}
      detail={`${explainRest(agenda)}\n${describeWhen(date, today)}: ${next.filter(Boolean).join(', ')}.`}
    >
      <View style={arrange.wrap}>
        {lesson && (
          <Chip
            label="Train anyway"
            onPress={() => play(lesson, workoutLinkOf(workout, profile))}
          />
        )}
        {children}
        <Chip label="Move next workout" onPress={() => onOpenSheet('move')} />
      </View>
    </TodayCard>
  );
}

/** What her active program holds for today: its next workout, the optional class, or rest. */
export function ActiveProgram({ agenda, onOpenProgram, onOpenSheet }) {
  const { query } = useClasses();
  if (!query.data) return <Loaded query={query} />;

  const workout = scheduledWorkoutOf(agenda);
  const { lesson, enrollment, day, isToday } = workout;
  const programChip = <Chip label="See program" onPress={onOpenProgram} />;
  const adjust = () => onOpenSheet('adjust');
  if (!isToday) {
    return (
      <RestCard agenda={agenda} workout={workout} onOpenSheet={onOpenSheet}>
        {programChip}
      </RestCard>
    );
  }
  if (!day) {
    return (
      <WorkoutCard workout={workout} eyebrow="Your optional fifth day" onAdjust={adjust}>
        {programChip}
      </WorkoutCard>
    );
  }

  const { program } = enrollment;
  const heading = {
    color: colorOfWorkout(day.dayIndex),
    eyebrow: joinFacts(
      program.blockNumber ? `Block ${program.blockNumber}` : program.title,
      describeDay(program, day),
    ),
  };
  if (!lesson) {
    return (
      <>
        <TodayCard
          {...heading}
          title="Today’s class isn’t available"
          detail="The instructor has taken it down for now."
        >
          <View style={arrange.wrap}>{programChip}</View>
        </TodayCard>
        <StandIns workout={workout} />
      </>
    );
  }
  return (
    <>
      <WorkoutCard {...heading} workout={workout} onAdjust={adjust}>
        {programChip}
      </WorkoutCard>
      {describeOvertime(workout, agenda.profile) && <StandIns workout={workout} />}
      {isLowDay(agenda.profile) && <GentleClass />}
    </>
  );
}
