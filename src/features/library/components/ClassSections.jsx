import { countOf } from '@fourte/rules/basics/text';
import { isSet, roundsOf } from '@fourte/rules/classes/timeline';
import { untimedStepsOf } from '@fourte/rules/workouts/sets';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { HowTo, MoveOptions } from '@/features/player/components/MoveSheets';
import { LoadAdvice } from '@/features/workouts/components/LoadAdvice';
import { Button } from '@/shared/components/controls/Button';
import { Row } from '@/shared/components/controls/Row';
import { Disc } from '@/shared/components/display/Disc';
import { Card } from '@/shared/components/layout/Card';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { arrange, colors, sizes, spacing, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';

const formatMinutes = (seconds) => `${Math.max(1, Math.round(seconds / 60))} min`;

// By the filmed move, so that a row stays where it is when she changes its move.
const firstOfEachFilmedMove = (steps) =>
  steps.filter((step) => step === steps.find(({ filmed }) => filmed.id === step.filmed.id));

function MoveSheet({ step, onClose }) {
  const navigation = useNavigation();
  const { move, options = [] } = step;

  function openHistory() {
    onClose();
    navigation.navigate('ExerciseProgress', { moveId: move.id });
  }

  return (
    <Sheet eyebrow="How to" title={move.name} onClose={onClose}>
      <HowTo move={move} />
      {isSet(step) && <Button label="Your history" variant="secondary" onPress={openHistory} />}
      {options.length > 0 && (
        <Section title="Change move">
          <MoveOptions step={step} />
        </Section>
      )}
    </Sheet>
  );
}

/** A move as she will do it. It opens how to do it, and its other options. */
function MoveRow({ step, isTimed, number, color }) {
  const [isOpen, setIsOpen] = useState(false);
  const { move, reps, side, note } = step;
  return (
    <>
      <Card style={styles.row} onPress={() => setIsOpen(true)}>
        <Disc number={number} size={spacing.xl} color={isSet(step) ? color : undefined} />
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text style={[text.subheading, arrange.fill]}>{move.name}</Text>
            <Text style={styles.link}>How to</Text>
          </View>
          <Text style={text.secondary}>
            {joinFacts(
              isTimed && !isSet(step) && `${step.lengthSec} sec`,
              side && 'Each side',
              reps && step.tempo,
              move.cue,
            )}
          </Text>
          {note && <Text style={styles.note}>{note}</Text>}
          {isSet(step) && <LoadAdvice step={step} onlyWithHistory={!isTimed} />}
        </View>
      </Card>
      {isOpen && <MoveSheet step={step} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** A class without timings has its video's chapters, and the exercises that the instructor listed. */
function UntimedSections({ personal, color }) {
  const steps = untimedStepsOf(personal, useExerciseHistories(), useTrainingProfile());
  return (
    <>
      <Section title="In this class">
        {personal.sections.length > 1 ? (
          personal.sections.map(({ name, startSec, lengthSec }) => (
            <Row
              key={startSec}
              title={name}
              trailing={<Text style={text.figureSmall}>{formatMinutes(lengthSec)}</Text>}
            />
          ))
        ) : (
          <Text style={text.secondary}>
            Press Play and follow along. The instructor takes you through each move.
          </Text>
        )}
      </Section>
      {steps.length > 0 && (
        <Section title="Exercises">
          {steps.map((step, index) => (
            <MoveRow key={step.move.id} step={step} number={index + 1} color={color} />
          ))}
        </Section>
      )}
    </>
  );
}

/** @param props.personal - From `personalClass`. */
export function ClassSections({ personal, color }) {
  if (personal.moves.length === 0) return <UntimedSections personal={personal} color={color} />;
  return personal.sections.map(({ name, steps, lengthSec }) => (
    <Section
      key={steps[0].startSec}
      title={joinFacts(
        name,
        roundsOf(steps) > 1 && countOf(roundsOf(steps), 'round'),
        formatMinutes(lengthSec),
      )}
    >
      {firstOfEachFilmedMove(steps).map((step, index) => (
        <MoveRow key={step.startSec} isTimed step={step} number={index + 1} color={color} />
      ))}
    </Section>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: sizes.rowGap },
  words: { ...arrange.fill, ...arrange.tight },
  heading: { ...arrange.row, alignItems: 'baseline' },
  link: { ...text.captionStrong, color: colors.accent },
  note: { ...text.captionStrong, color: colors.success },
});
