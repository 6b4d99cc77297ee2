import { useNavigation } from '@react-navigation/native';
import { describeWhen, numberOfDay } from '@/features/programs/utils/programWords';
import { Section } from '@/shared/components/layout/Section';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { dotted } from '@/shared/utils/format';

const WORKOUTS_SHOWN = 3;

export function ComingUp({ plan: { enrollment, schedule, today } }) {
  const navigation = useNavigation();
  const later = schedule.filter(({ date }) => date > today).slice(0, WORKOUTS_SHOWN);
  if (later.length === 0) return null;
  return (
    <Section title="Coming up">
      {later.map(({ day, date, minutes }) => (
        <TrainingDayRow
          key={day.dayIndex}
          compact
          number={numberOfDay(enrollment.program, day)}
          title={day.title ?? `Day ${day.dayIndex}`}
          detail={dotted(describeWhen(date, today), `${minutes} min`)}
          onPress={() => navigation.navigate('ProgramDetail', { programId: enrollment.programId })}
        />
      ))}
    </Section>
  );
}
