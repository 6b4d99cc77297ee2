import { usesDumbbells } from '@fourte/rules/loads/dumbbells';
import { isPregnant } from '@fourte/rules/profile/lifeStage';
import X from '@lucide/icons/icons/x';
import { memo } from 'react';
import { useController, useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Tile } from '@/shared/components/controls/Tile';
import { FieldError } from '@/shared/components/forms/FieldError';
import { FormField } from '@/shared/components/forms/FormField';
import { Section } from '@/shared/components/layout/Section';
import { EFFORT_WORDS } from '@/shared/copy/training';
import { useMoveName } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, spacing, text } from '@/shared/theme';
import { useStepOfLoad } from '../hooks/useStepOfLoad';
import { DayAndMinutesFields } from './DayAndMinutesFields';
import { ExerciseAdder } from './ExerciseAdder';
import { FeelingPicker } from './FeelingPicker';
import { LoadAdvice } from './LoadAdvice';
import { LoadCounters } from './LoadCounters';

const SCALE = Object.keys(EFFORT_WORDS).map(Number);

function EffortPicker({ control }) {
  const { field, fieldState } = useController({ control, name: 'rpe' });
  const { profile } = useProfile();
  return (
    <Section title="Effort (RPE)">
      <View role="radiogroup" aria-label="Effort" style={arrange.wrap}>
        {SCALE.map((rpe) => (
          <Tile
            key={rpe}
            label={rpe}
            spokenLabel={`RPE ${rpe}`}
            selected={rpe === field.value}
            onPress={() => field.onChange(rpe)}
          />
        ))}
      </View>
      <Text style={text.secondary}>
        {field.value
          ? `Effort ${field.value}/10 · ${EFFORT_WORDS[field.value]}`
          : '1 is barely any effort, and 10 is all you had.'}
      </Text>
      {isPregnant(profile) && (
        <Text style={text.caption}>In pregnancy, you should be able to talk as you train.</Text>
      )}
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}

/**
 * The fields of a form for a workout log.
 *
 * @param {boolean} [props.withAdvice] - Shows each move's suggestion, for a workout that isn't saved yet.
 */
export const LogFields = memo(function LogFields({ control, withAdvice }) {
  const { errors } = useFormState({ control, name: 'loads' });
  const { fields: loads, append, remove } = useFieldArray({ control, name: 'loads' });
  const moveNameOf = useMoveName();
  const nameOf = ({ name, exercise }) => name ?? moveNameOf(exercise);
  const stepOf = useStepOfLoad();

  return (
    <>
      <DayAndMinutesFields control={control} />
      <EffortPicker control={control} />
      <Section
        title={
          loads.some((load) => usesDumbbells(stepOf(load).move))
            ? 'Exercises · weight per dumbbell'
            : 'Exercises'
        }
      >
        {loads.map((load, index) => (
          <View key={load.id} style={styles.load}>
            <View style={arrange.row}>
              <View style={arrange.fill}>
                <Text style={text.subheading}>{nameOf(load)}</Text>
                {withAdvice && <LoadAdvice onlyWithHistory step={stepOf(load)} />}
              </View>
              <RoundButton
                icon={X}
                label={`Remove ${nameOf(load)}`}
                style={styles.remove}
                onPress={() => remove(index)}
              />
            </View>
            <LoadCounters
              control={control}
              path={`loads.${index}.`}
              move={stepOf(load).move}
              name={nameOf(load)}
            />
            <FeelingPicker control={control} path={`loads.${index}.`} name={nameOf(load)} />
          </View>
        ))}
        <FieldError message={errors.loads?.root?.message} />
        <ExerciseAdder takenIds={loads.map(({ exercise }) => exercise)} onAdd={append} />
      </Section>
      <Section title="Note">
        <FormField
          control={control}
          name="note"
          label="Note"
          hideLabel
          placeholder="Add a note"
          multiline
        />
      </Section>
    </>
  );
});

const styles = StyleSheet.create({
  load: { gap: spacing.sm },
  remove: { alignSelf: 'flex-start', borderColor: colors.clear },
});
