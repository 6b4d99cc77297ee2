import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { typedDumbbellSchema } from '@fourte/rules/schemas/profile';
import { EQUIPMENT_CHOICES } from '@fourte/rules/vocabulary';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Loop from 'lucide-react-native/icons/infinity';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { toggled } from '@/lib/lists';
import { Button } from '@/shared/components/controls/Button';
import { Chip } from '@/shared/components/controls/Chip';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { FieldError } from '@/shared/components/forms/FieldError';
import { FormField } from '@/shared/components/forms/FormField';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { arrange } from '@/shared/theme';
import { AnswerList } from './AnswerList';

const DETAILS = {
  none: { icon: PersonStanding, detail: 'Just you and a mat' },
  bands: { icon: Loop, detail: 'Loops or long bands' },
  dumbbells: { icon: Dumbbell, detail: 'Any weight counts' },
};

const COMMON_WEIGHTS = {
  metric: [1, 2, 3, 4, 5, 6, 8, 10, 12],
  imperial: [2, 3, 5, 8, 10, 12, 15, 20, 25],
};

const UNIT_OPTIONS = { metric: WEIGHT_UNITS.metric.symbol, imperial: WEIGHT_UNITS.imperial.symbol };

function OtherDumbbellSheet({ unit, onAdd, onClose }) {
  const form = useSchemaForm({
    schema: typedDumbbellSchema(unit),
    defaultValues: { weight: '' },
    onSubmit({ weight }) {
      onAdd(weight);
      onClose();
    },
  });
  return (
    <Sheet
      title="Another dumbbell"
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Add weight" onPress={form.submit} />}
    >
      <FormField
        control={form.control}
        name="weight"
        label={`Weight of one, in ${unit.symbol}`}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}

function DumbbellPicker({ control }) {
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

export function EquipmentQuestion({ form: { control } }) {
  const equipment = useWatch({ control, name: 'equipment' });
  return (
    <>
      <AnswerList
        control={control}
        name="equipment"
        label="Equipment"
        titles={EQUIPMENT_CHOICES}
        details={DETAILS}
      />
      {equipment.includes('dumbbells') && <DumbbellPicker control={control} />}
    </>
  );
}
