import { useNavigation } from '@react-navigation/native';
import { describeProgress, nameOf } from '@/features/programs/utils/programWords';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Loaded } from '@/shared/components/status/Loaded';
import { useAction } from '@/shared/hooks/useAction';
import { usePrograms } from '@/shared/state/usePrograms';
import { useRecords } from '@/shared/state/useRecords';
import { colors } from '@/shared/theme';
import { ActiveProgram } from './ActiveProgram';
import { TodayCard } from './TodayCard';

export function TodaysProgram({ agenda }) {
  const navigation = useNavigation();
  const { query } = usePrograms();
  const hasEnrolled = useRecords('enrollment').items.length > 0;
  const { enrollment } = agenda;
  const resume = useAction(() => agenda.resume(enrollment));

  if (hasEnrolled && !query.data) return <Loaded query={query} />;
  if (!enrollment) {
    return (
      <TodayCard
        eyebrow="Your program"
        title="Know what to do each day"
        detail="Follow the four-day method or a challenge, and your next workout will be waiting here."
      >
        <Button label="Choose a program" onPress={() => navigation.navigate('Programs')} />
      </TodayCard>
    );
  }

  const openProgram = () =>
    navigation.navigate('ProgramDetail', { programId: enrollment.programId });
  if (enrollment.state === 'active')
    return <ActiveProgram agenda={agenda} onOpenProgram={openProgram} />;
  if (enrollment.state === 'paused') {
    return (
      <TodayCard
        color={colors.warm}
        eyebrow="Paused"
        title={nameOf(enrollment.program)}
        detail={`${describeProgress(enrollment)}. It’s right where you left it.`}
        onOpen={openProgram}
      >
        <FieldError message={resume.failure} />
        <Button label="Resume" onPress={resume.run} />
      </TodayCard>
    );
  }
  return (
    <TodayCard
      color={colors.success}
      eyebrow="Finished"
      title={nameOf(enrollment.program)}
      detail={`${describeProgress(enrollment)}. Well done.`}
    >
      <Button label="See your recap and what’s next" onPress={openProgram} />
    </TodayCard>
  );
}
