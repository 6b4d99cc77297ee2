import { sumOf } from '@fourte/rules/basics/numbers';
import { FigureTiles } from '@/shared/components/display/FigureTiles';
import { Section } from '@/shared/components/layout/Section';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { joinFacts } from '@/shared/utils/format';
import { describeWhen, workoutsOf } from '../utils/programWords';

const DAYS_AHEAD = 3;

export function ProgramSummary({ days, today, onOpen }) {
  const workouts = workoutsOf(days);
  const left = workouts.filter(({ isDone }) => !isDone);
  return (
    <>
      <FigureTiles
        figures={[
          { value: days.length, label: 'Days' },
          { value: `${workouts.length - left.length} of ${workouts.length}`, label: 'Workouts' },
          {
            value: `${Math.round(sumOf(workouts, ({ minutes }) => minutes) / workouts.length)} min`,
            label: 'On average',
          },
        ]}
      />
      {left.length > 0 && (
        <Section title="Coming up">
          {left.slice(0, DAYS_AHEAD).map((day) => (
            <TrainingDayRow
              key={day.dayIndex}
              number={day.dayIndex}
              title={day.title ?? day.nextLesson?.title}
              detail={joinFacts(day.date && describeWhen(day.date, today), `${day.minutes} min`)}
              onPress={() => onOpen(day)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
