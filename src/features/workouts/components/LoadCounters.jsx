import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { nextWeight, usesDumbbells } from '@fourte/rules/loads/dumbbells';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { FormCounter } from '@/shared/components/forms/FormCounter';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, text } from '@/shared/theme';

/**
 * The weight and reps of one load in a form. A band or bodyweight move has reps alone, and
 * a move that is done for time its weight alone.
 *
 * @param {string} [props.path] - Where the load is in the form, such as "loads.0.".
 */
export function LoadCounters({ control, path = '', move, name }) {
  const { profile } = useProfile();
  const { units, dumbbellsKg } = profile;
  const [kg, seconds] = useWatch({ control, name: [`${path}kg`, `${path}seconds`] });
  const [hadWeight] = useState(kg !== 0);
  // With no list of her dumbbells, the app can't fill in a first weight for her.
  const needsWeight =
    !hadWeight && [move, profile].every(usesDumbbells) && dumbbellsKg.length === 0;
  return (
    <>
      {needsWeight && (
        <Text style={text.caption}>Enter the weight that you used, and we’ll build on it.</Text>
      )}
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
        {!seconds && (
          <FormCounter
            control={control}
            name={`${path}reps`}
            label={`${name} reps`}
            unit={{ symbol: 'reps' }}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  counters: { ...arrange.wrap, alignItems: 'flex-start' },
});
