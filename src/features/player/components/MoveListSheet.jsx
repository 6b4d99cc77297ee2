import { describeInterval } from '@fourte/rules/workouts/intervalWords';
import { Text } from 'react-native';
import { Row } from '@/shared/components/controls/Row';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useProfile } from '@/shared/state/useProfile';
import { highlight, text } from '@/shared/theme';
import { joinFacts, formatSeconds } from '@/shared/utils/format';

/** Her moves by section, or the chapters of a class without timings. A tap goes there. */
export function MoveListSheet({ player: { clock, guide, color, closeSheet } }) {
  const { units } = useProfile().profile;
  const { personal, intervals, interval: current } = guide;

  function rowOf(interval) {
    const { step, rounds, startSec, lengthSec } = interval;
    const { name, load, side } = describeInterval(interval, units);
    const isCurrent = step ? step === current.step : interval === current;
    return (
      <Row
        key={startSec}
        title={name}
        detail={
          step &&
          joinFacts(
            rounds > 1 && step.round && `Round ${step.round}`,
            load ?? `${lengthSec} sec`,
            side,
          )
        }
        trailing={<Text style={text.figureSmall}>{formatSeconds(startSec)}</Text>}
        style={isCurrent && highlight(color)}
        onPress={() => {
          clock.seekTo(startSec);
          closeSheet();
        }}
      />
    );
  }

  if (personal.moves.length === 0) {
    return (
      <Sheet title="Sections" onClose={closeSheet}>
        {intervals.map(rowOf)}
      </Sheet>
    );
  }
  return (
    <Sheet title="Moves" onClose={closeSheet}>
      {personal.sections.map(({ name, steps, startSec }) => (
        <Section key={startSec} title={name}>
          {intervals.filter(({ kind, step }) => kind === 'work' && steps.includes(step)).map(rowOf)}
        </Section>
      ))}
    </Sheet>
  );
}
