import CircleCheck from '@lucide/icons/icons/circle-check';
import Radio from '@lucide/icons/icons/radio';
import { Row } from '@/shared/components/controls/Row';
import { Section } from '@/shared/components/layout/Section';
import { liveCopy } from '@/shared/copy/live';
import { useClassmates } from '../hooks/useClassmates';

/** Stands in the Player in place of her moves: who is training with her, or that the class is over. */
export function LiveGuide({ session: { id, durationMin, state }, children }) {
  const closed = liveCopy.closed[state];
  const otherCount = useClassmates(id, !closed);
  return (
    <Section title={`Live class · ${durationMin} min`}>
      {closed ? (
        <Row icon={CircleCheck} title={closed} detail="Tap Finish to log what you did." />
      ) : (
        <Row
          icon={Radio}
          title={liveCopy.company(otherCount)}
          detail="Go at your own pace, and rest whenever you need to. Tap Finish to log it."
        />
      )}
      {children}
    </Section>
  );
}
