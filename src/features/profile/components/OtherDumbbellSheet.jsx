import { typedDumbbellSchema } from '@fourte/rules/schemas/profile';
import { Button } from '@/shared/components/controls/Button';
import { FormField } from '@/shared/components/forms/FormField';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';

export function OtherDumbbellSheet({ unit, onAdd, onClose }) {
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
