import { LEVELS } from '@fourte/rules/vocabulary';
import { adviseLevel } from '@fourte/rules/workouts/levelAdvice';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { useClasses } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange, colors } from '@/shared/theme';
import { TodayCard } from './TodayCard';

const STEP_UP = {
  title: 'Ready for a step up?',
  detail: 'Your last six workouts at this level felt easy.',
};
const STEP_DOWN = {
  title: 'Want to ease off?',
  detail: 'Your last three workouts at this level took nearly all you had.',
};

export function LevelOffer() {
  const { changeProfile } = useProfile();
  const profile = useTrainingProfile();
  const { logs } = useWorkoutLogs();
  const { classesById } = useClasses();
  const advice = useMemo(
    () => adviseLevel(logs, profile, classesById),
    [logs, profile, classesById],
  );
  const choose = useAction((level) => changeProfile({ level }));
  if (!advice) return null;
  return (
    <TodayCard color={colors.lilac} eyebrow="Your level" {...(advice.isUp ? STEP_UP : STEP_DOWN)}>
      <FieldError message={choose.failure} />
      <View style={arrange.wrap}>
        <Chip label={`Move to ${LEVELS[advice.level]}`} onPress={() => choose.run(advice.level)} />
        <Chip label="Not now" onPress={() => choose.run(profile.level)} />
      </View>
    </TodayCard>
  );
}
