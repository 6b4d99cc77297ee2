import { shoppingItemSchema } from '@fourte/rules/schemas/shoppingItem';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { FieldError } from '@/shared/components/forms/FieldError';
import { FormField } from '@/shared/components/forms/FormField';
import { LeaveGuard } from '@/shared/components/forms/LeaveGuard';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { arrange, spacing, text } from '@/shared/theme';

export function ShoppingItemForm({ onAdd }) {
  const form = useSchemaForm({
    schema: shoppingItemSchema,
    defaultValues: { name: '', qty: '' },
    async onSubmit(item) {
      await onAdd(item);
      form.resetField('name');
      form.resetField('qty');
      form.setFocus('name');
    },
  });
  const fieldProps = {
    control: form.control,
    enterKeyHint: 'done',
    blurOnSubmit: false,
    onSubmitEditing: form.submit,
  };

  return (
    <>
      <View style={styles.fields}>
        <FormField {...fieldProps} name="name" label="Item" style={styles.name} />
        <FormField
          {...fieldProps}
          name="qty"
          label="Quantity"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.quantity}
        />
        <RoundButton active icon={Plus} label="Add item" onPress={form.submit} style={styles.add} />
      </View>
      <FieldError message={form.failure} />
      <LeaveGuard when={form.formState.isDirty} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { ...arrange.wrap, alignItems: 'flex-start' },
  name: { flexGrow: 1, flexBasis: 120, minWidth: 0 },
  quantity: { flexBasis: 96, minWidth: 0 },
  // Level with the inputs, below their labels.
  add: { marginTop: text.label.lineHeight + spacing.xs + 2 },
});
