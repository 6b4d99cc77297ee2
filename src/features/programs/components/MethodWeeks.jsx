import { sumOf } from '@fourte/rules/basics/numbers';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { Icon } from '@/shared/components/display/Icon';
import { Columns } from '@/shared/components/layout/Columns';
import { Section } from '@/shared/components/layout/Section';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { colors } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import {
  describeMinutes,
  describeWhen,
  methodWeekOf,
  workoutNumberOf,
} from '../utils/programWords';

function MethodWeek({ week, days, today, onOpen }) {
  const itsDays = days.filter((day) => methodWeekOf(day) === week);
  return (
    <Section
      title={joinFacts(`Week ${week}`, describeMinutes(sumOf(itsDays, ({ minutes }) => minutes)))}
    >
      {itsDays.map((day) => (
        <TrainingDayRow
          key={day.dayIndex}
          number={workoutNumberOf(day)}
          title={day.title}
          detail={joinFacts(
            day.date && describeWhen(day.date, today),
            describeMinutes(day.minutes),
            day.isDone && 'Done',
          )}
          isNext={day.status === 'next'}
          trailing={
            day.isDone ? <Icon icon={CircleCheck} size={24} color={colors.success} /> : undefined
          }
          onPress={() => onOpen(day)}
        />
      ))}
    </Section>
  );
}

export function MethodWeeks(props) {
  return (
    <Columns
      first={<MethodWeek week={1} {...props} />}
      second={<MethodWeek week={2} {...props} />}
    />
  );
}
