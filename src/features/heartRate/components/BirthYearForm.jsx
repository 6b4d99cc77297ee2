import { birthYearFormSchema } from '@fourte/rules/schemas/device';
import { Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { FormField } from '@/shared/components/forms/FormField';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useToday } from '@/shared/hooks/useToday';
import { useProfile } from '@/shared/state/useProfile';
import { text } from '@/shared/theme';

export function BirthYearForm({ submitLabel, onSaved }) {
  const { profile, changeProfile } = useProfile();
  const form = useSchemaForm({
    schema: birthYearFormSchema(useToday()),
    defaultValues: { birthYear: String(profile.birthYear ?? '') },
    async onSubmit(answer) {
      await changeProfile(answer);
      onSaved();
    },
  });
  return (
    <>
      <Text style={text.secondary}>
        Your age sets your heart rate zones and effort points. Other members never see it.
      </Text>
      <FormField
        control={form.control}
        name="birthYear"
        label="Birth year"
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      <FieldError message={form.failure} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
}
