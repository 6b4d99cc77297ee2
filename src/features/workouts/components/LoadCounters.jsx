import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { nextWeight, usesDumbbells } from '@fourte/rules/loads/dumbbells';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormCounter } from '@/shared/components/forms/FormCounter';
import { useProfile } from '@/shared/state/useProfile';
import { arrange } from '@/shared/theme';

/**
 * The weight and reps of one load in a form. A band or bodyweight move has reps alone.
 *
 * @param {string} [props.path] - Where the load is in the form, such as "loads.0.".
 */
export function LoadCounters({ control, path = '', move, name }) {
  const { units, dumbbellsKg } = useProfile().profile;
  const kg = useWatch({ control, name: `${path}kg` });
  const [hadWeight] = useState(kg !== 0);
  return (
    <View style={styles.counters}>
      {(usesDumbbells(move) || hadWeight) && (
        <FormCounter
          decimal
          control={control}
          name={`${path}kg`}
          label={`${name} weight`}
          unit={WEIGHT_UNITS[units]}
          step={(from, direction) => nextWeight(from, direction, { units, dumbbellsKg })}
        />
      )}
      <FormCounter
        control={control}
        name={`${path}reps`}
        label={`${name} reps`}
        unit={{ symbol: 'reps' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { ...arrange.wrap, alignItems: 'flex-start' },
});
