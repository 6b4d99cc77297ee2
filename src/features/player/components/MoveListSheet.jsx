import { adaptStep } from '@fourte/rules/classes/fit';
import { SIDES } from '@fourte/rules/vocabulary';
import { Text } from 'react-native';
import { useAmountOf } from '@/features/workouts/hooks/useAmountOf';
import { Row } from '@/shared/components/controls/Row';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useProfile } from '@/shared/state/useProfile';
import { highlight, text } from '@/shared/theme';
import { joinFacts, formatSeconds } from '@/shared/utils/format';
import { useCurrentStep } from '../hooks/useCurrentStep';

export function MoveListSheet({ playback, steps, sections, color, onClose }) {
  const { profile } = useProfile();
  const amountOf = useAmountOf();
  const current = useCurrentStep(playback, steps).step;

  function jumpTo({ startSec }) {
    playback.seekTo(startSec);
    onClose();
  }

  return (
    <Sheet title="Moves" onClose={onClose}>
      {sections.map((section) => (
        <Section key={section.startSec} title={section.name}>
          {section.steps.map((step) => (
            <Row
              key={step.startSec}
              title={adaptStep(step, profile).name}
              detail={joinFacts(
                step.round && `Round ${step.round}`,
                amountOf(step),
                SIDES[step.side],
              )}
              trailing={<Text style={text.figureSmall}>{formatSeconds(step.startSec)}</Text>}
              style={step === current && highlight(color)}
              onPress={() => jumpTo(step)}
            />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}
