import { sumOf } from '@fourte/rules/basics/numbers';
import { workoutsOf } from '@fourte/rules/programs/progress';
import { FigureTiles } from '@/shared/components/display/FigureTiles';
import { Section } from '@/shared/components/layout/Section';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { joinFacts } from '@/shared/utils/format';
import { describeMinutes, describeWhen, titleOfDay } from '../utils/programWords';

const DAYS_AHEAD = 3;

const byDate = (a, b) => Number(a.date > b.date) - Number(a.date < b.date);

export function ProgramSummary({ days, today, onOpen }) {
  const workouts = workoutsOf(days);
  const left = workouts.filter(({ isDone }) => !isDone).sort(byDate);
  const lengths = workouts.map(({ minutes }) => minutes).filter(Boolean);
  const average = Math.round(sumOf(lengths, Number) / lengths.length);
  return (
    <>
      <FigureTiles
        figures={[
          { value: days.length, label: 'Days' },
          { value: `${workouts.length - left.length} of ${workouts.length}`, label: 'Workouts' },
          average > 0 && { value: `${average} min`, label: 'On average' },
        ].filter(Boolean)}
      />
      {left.length > 0 && (
        <Section title="Coming up">
          {left.slice(0, DAYS_AHEAD).map((day) => (
            <TrainingDayRow
              key={day.dayIndex}
              number={day.dayIndex}
              title={day.title ?? day.lessons[0]?.title ?? titleOfDay(day)}
              detail={joinFacts(
                day.date && describeWhen(day.date, today),
                describeMinutes(day.minutes),
              )}
              onPress={() => onOpen(day)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
