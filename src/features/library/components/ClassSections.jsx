import { countOf } from '@fourte/rules/basics/text';
import { distinctMoves, roundsOf, sectionsOf } from '@fourte/rules/classes/timeline';
import { Section } from '@/shared/components/layout/Section';
import { dotted } from '@/shared/utils/format';
import { MoveRow } from './MoveRow';

export function ClassSections({ lesson, color }) {
  return sectionsOf(lesson).map(({ name, steps, startSec, lengthSec }) => (
    <Section
      key={startSec}
      title={dotted(
        name,
        roundsOf(steps) > 1 && countOf(roundsOf(steps), 'round'),
        `${Math.max(1, Math.round(lengthSec / 60))} min`,
      )}
    >
      {distinctMoves(steps).map((step, index) => (
        <MoveRow key={step.startSec} step={step} number={index + 1} color={color} />
      ))}
    </Section>
  ));
}
