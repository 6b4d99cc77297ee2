import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { isListed } from '@fourte/rules/loads/dumbbells';
import { adjustableDumbbellSchema, typedDumbbellSchema } from '@fourte/rules/schemas/profile';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { toggled } from '@/lib/lists';
import { CheckChip } from '@/shared/components/controls/CheckChip';
import { Chip } from '@/shared/components/controls/Chip';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { FieldError } from '@/shared/components/forms/FieldError';
import { FormField } from '@/shared/components/forms/FormField';
import { FormSheet } from '@/shared/components/forms/FormSheet';
import { Section } from '@/shared/components/layout/Section';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { arrange, text } from '@/shared/theme';

const COMMON_WEIGHTS = {
  metric: [1, 2, 3, 4, 5, 6, 8, 10, 12],
  imperial: [2, 3, 5, 8, 10, 12, 15, 20, 25],
};

const UNIT_OPTIONS = { metric: WEIGHT_UNITS.metric.symbol, imperial: WEIGHT_UNITS.imperial.symbol };

const WAYS_TO_ADD = [
  {
    label: 'Other',
    title: 'Another dumbbell',
    fields: { weight: 'Weight of one' },
    schemaFor: typedDumbbellSchema,
    submitLabel: 'Add weight',
  },
  {
    label: 'Adjustable',
    title: 'Adjustable dumbbells',
    fields: { from: 'From', to: 'To', step: 'Step' },
    schemaFor: adjustableDumbbellSchema,
    submitLabel: 'Add weights',
  },
];

function AddWeightsSheet({ way: { title, fields, schemaFor, submitLabel }, unit, onAdd, onClose }) {
  const names = Object.keys(fields);
  const form = useSchemaForm({
    schema: schemaFor(unit),
    defaultValues: Object.fromEntries(names.map((name) => [name, ''])),
    onSubmit({ weightsKg }) {
      onAdd(weightsKg);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose} submitLabel={submitLabel}>
      {names.map((name, index) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={`${fields[name]}, in ${unit.symbol}`}
          inputMode="decimal"
          autoFocus={index === 0}
          onSubmitEditing={() =>
            names[index + 1] ? form.setFocus(names[index + 1]) : form.submit()
          }
        />
      ))}
    </FormSheet>
  );
}

export function DumbbellPicker({ control }) {
  const { field: units } = useController({ control, name: 'units' });
  const { field: owned, fieldState } = useController({ control, name: 'dumbbellsKg' });
  const [wayToAdd, setWayToAdd] = useState(null);
  const unit = WEIGHT_UNITS[units.value];
  const withOwned = (weightsKg) =>
    [...owned.value, ...weightsKg.filter((kg) => !isListed(kg, owned.value))].sort((a, b) => a - b);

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
      <Text style={text.secondary}>
        Choose each weight that you own, and we’ll ask only for those.
      </Text>
      <View style={arrange.wrap}>
        {withOwned(COMMON_WEIGHTS[units.value].map(unit.store)).map((kg) => (
          <CheckChip
            key={kg}
            share="17.9%"
            label={unit.show(kg)}
            spokenLabel={unit.format(kg)}
            selected={owned.value.includes(kg)}
            onPress={() => owned.onChange(toggled(owned.value, kg))}
          />
        ))}
      </View>
      <View style={arrange.wrap}>
        {WAYS_TO_ADD.map((way) => (
          <Chip key={way.label} icon={Plus} label={way.label} onPress={() => setWayToAdd(way)} />
        ))}
        {owned.value.length > COMMON_WEIGHTS.metric.length && (
          <Chip label="Clear all" onPress={() => owned.onChange([])} />
        )}
      </View>
      <FieldError message={fieldState.error?.message} />
      {wayToAdd && (
        <AddWeightsSheet
          way={wayToAdd}
          unit={unit}
          onAdd={(weightsKg) => owned.onChange(withOwned(weightsKg))}
          onClose={() => setWayToAdd(null)}
        />
      )}
    </Section>
  );
}
