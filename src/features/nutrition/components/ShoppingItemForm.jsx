import { shoppingItemSchema } from '@fourte/rules/schemas/shoppingItem';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FieldError } from '@/shared/components/FieldError';
import { FormField } from '@/shared/components/FormField';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { arrange } from '@/shared/theme';

export function ShoppingItemForm({ onAdd }) {
  const form = useSchemaForm({
    schema: shoppingItemSchema,
    defaultValues: { name: '', qty: '' },
    async onSubmit(item) {
      await onAdd([item]);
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
    <Card>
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
      </View>
      <FieldError message={form.failure} />
      <Button label="Add item" icon={Plus} variant="secondary" onPress={form.submit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { ...arrange.wrap, alignItems: 'flex-start' },
  name: { flexGrow: 3, flexBasis: 150, minWidth: 0 },
  quantity: { flexGrow: 1, flexBasis: 100, minWidth: 0 },
});
