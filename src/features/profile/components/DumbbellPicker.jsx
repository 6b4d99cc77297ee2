import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { toggled } from '@/lib/lists';
import { Chip } from '@/shared/components/controls/Chip';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Section } from '@/shared/components/layout/Section';
import { arrange } from '@/shared/theme';
import { OtherDumbbellSheet } from './OtherDumbbellSheet';

const COMMON_WEIGHTS = {
  metric: [1, 2, 3, 4, 5, 6, 8, 10, 12],
  imperial: [2, 3, 5, 8, 10, 12, 15, 20, 25],
};

const UNIT_OPTIONS = { metric: WEIGHT_UNITS.metric.symbol, imperial: WEIGHT_UNITS.imperial.symbol };

export function DumbbellPicker({ control }) {
  const { field: units } = useController({ control, name: 'units' });
  const { field: owned, fieldState } = useController({ control, name: 'dumbbellsKg' });
  const [isAdding, setIsAdding] = useState(false);
  const unit = WEIGHT_UNITS[units.value];
  const offeredKg = [
    ...new Set([...COMMON_WEIGHTS[units.value].map(unit.store), ...owned.value]),
  ].sort((a, b) => a - b);

  return (
    <Section
      title="Which dumbbells?"
      action={
        <ChipChoice
          label="Units"
          options={UNIT_OPTIONS}
          value={units.value}
          onChange={units.onChange}
        />
      }
    >
      <View style={arrange.wrap}>
        {offeredKg.map((kg) => (
          <Chip
            key={kg}
            label={unit.show(kg)}
            spokenLabel={unit.format(kg)}
            selected={owned.value.includes(kg)}
            onPress={() => owned.onChange(toggled(owned.value, kg))}
          />
        ))}
        <Chip label="Other" onPress={() => setIsAdding(true)} />
      </View>
      <FieldError message={fieldState.error?.message} />
      {isAdding && (
        <OtherDumbbellSheet
          unit={unit}
          onAdd={(kg) => owned.onChange([...owned.value, kg])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
