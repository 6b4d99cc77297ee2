import { sumOf } from '@fourte/rules/basics/numbers';
import { countOf, listOf } from '@fourte/rules/basics/text';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { SHORTER_LENGTHS } from '@fourte/rules/profile/answers';
import { minutesOfAll } from '@fourte/rules/programs/dayLength';
import { ENERGY_LEVELS, isLowDay } from '@fourte/rules/workouts/logAnswers';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Chip } from '@/shared/components/controls/Chip';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { useAction } from '@/shared/hooks/useAction';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useAdjustment } from '@/shared/state/useAdjustment';
import { useClassQuery } from '@/shared/state/useCatalog';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { arrange, spacing, surfaces, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { numberOfDay } from '../utils/programWords';
import {
  describeLaterLessons,
  describeOvertime,
  lessonsLeftIn,
  workoutLinkOf,
} from '../utils/workoutLink';
import { EquipmentChips } from './EquipmentChips';
import { GentleClass, StandIns } from './OtherClasses';

/** Such as "Warm-up, 2 rounds of Circuit 1 and Cool-down." */
function describeSections({ sections }) {
  const named = sections.map(({ name, steps }) => {
    const rounds = new Set(steps.flatMap(({ round }) => round ?? [])).size;
    return rounds > 0 ? `${countOf(rounds, 'round')} of ${name}` : name;
  });
  return `${listOf(named)}.`;
}

const missingFor = ({ equipment }, profile) =>
  equipment.filter((item) => !profile.equipment.includes(item));

/** What her answers make of the workout. */
function Outcome({ workout, profile }) {
  const { lesson, enrollment, day } = workout;
  const { data: detail } = useClassQuery(lesson.id);
  const left = lessonsLeftIn(workout, profile);
  const [{ limit, minutes }] = left;
  const missing = missingFor(lesson, profile);
  const isLighter = isLowDay(profile);
  const sentences = [
    minutes < lesson.durationMin
      ? detail && describeSections(personalClass(detail, profile, limit))
      : 'The whole class.',
    describeLaterLessons(workout, profile),
    describeOvertime(workout, profile),
    missing.length > 0 && `It needs ${listOf(missing)}.`,
    isLighter && 'Easier options come first, and no weight goes up.',
    day && `It counts as day ${numberOfDay(enrollment.program, day)}.`,
  ];
  return (
    <View role="status" style={styles.outcome}>
      <Text style={text.subheading}>
        {minutesOfAll(left)} minutes{isLighter && ', a little lighter'}
      </Text>
      <Text style={text.secondary}>{sentences.filter(Boolean).join(' ')}</Text>
    </View>
  );
}

/**
 * Fits a workout to her time, energy and equipment. Each answer holds at once, until midnight.
 *
 * @param props.workout - `{lesson, enrollment?, day?, left?}`. Its class follows her answers.
 * @param [props.onMove] - Given if the workout has a date that she can move.
 */
export function AdjustTodaySheet({ workout, onMove, onBreak, onClose }) {
  const { lesson, day } = workout;
  const profile = useTrainingProfile();
  const play = usePlayClass();
  const adjust = useAction(useAdjustment().adjust);
  const link = workoutLinkOf(workout, profile);
  const needsStandIn = describeOvertime(workout, profile) || missingFor(lesson, profile).length > 0;
  const wholeMinutes = sumOf(
    lessonsLeftIn(workout, profile),
    (each) => each.lesson?.durationMin ?? 0,
  );

  function start() {
    onClose();
    play(lesson, link);
  }

  return (
    <Sheet
      eyebrow={joinFacts(day?.title ?? lesson.title, `${wholeMinutes} min`)}
      title="Adjust today"
      onClose={onClose}
      footer={
        <>
          <FieldError message={adjust.failure} />
          <PlayButton lesson={lesson} label="Start workout" onPress={start} />
          <Button variant="quiet" label="I’m ill or away for a while" onPress={onBreak} />
        </>
      }
    >
      <Section title="I have">
        <View role="radiogroup" aria-label="I have" style={arrange.wrap}>
          {[...SHORTER_LENGTHS, null].map((minutes) => (
            <Chip
              key={minutes}
              role="radio"
              label={minutes ? `${minutes} min` : 'All of it'}
              selected={minutes === profile.minutes}
              style={styles.length}
              onPress={() => adjust.run({ minutes })}
            />
          ))}
        </View>
      </Section>
      <Section title="I feel">
        <ChipChoice
          label="I feel"
          options={ENERGY_LEVELS}
          value={profile.energy}
          onChange={(energy) => adjust.run({ energy })}
        />
      </Section>
      <EquipmentChips
        value={profile.equipment}
        onChange={(equipment) => adjust.run({ equipment })}
      />
      <Outcome workout={workout} profile={profile} />
      {day && needsStandIn && <StandIns workout={workout} onLeave={onClose} />}
      {day && isLowDay(profile) && <GentleClass onLeave={onClose} />}
      {onMove && <Button variant="secondary" label="Move to another day" onPress={onMove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  length: { flexGrow: 1, paddingHorizontal: spacing.sm },
  outcome: { ...surfaces.field, ...arrange.tight, marginTop: spacing.sm, padding: spacing.md },
});
