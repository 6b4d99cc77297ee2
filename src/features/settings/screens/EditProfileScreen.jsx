import { UNIT_SYSTEMS } from '@fourte/rules/basics/units';
import { profileChangeSchema } from '@fourte/rules/schemas/profile';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { AvatarPicker } from '@/features/community/components/AvatarPicker';
import { Button } from '@/shared/components/controls/Button';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { FormField } from '@/shared/components/forms/FormField';
import { LeaveGuard } from '@/shared/components/forms/LeaveGuard';
import { Page } from '@/shared/components/layout/Page';
import { Notice } from '@/shared/components/status/Notice';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, text } from '@/shared/theme';

export function EditProfileScreen() {
  const { profile, changeProfile } = useProfile();
  const [hasSaved, setHasSaved] = useState(false);
  const form = useSchemaForm({
    schema: profileChangeSchema,
    defaultValues: { displayName: profile.displayName, units: profile.units },
    async onSubmit(values) {
      await changeProfile(values);
      form.reset(values);
      setHasSaved(true);
    },
  });
  const { isDirty } = form.formState;
  const { field: units } = useController({ control: form.control, name: 'units' });

  return (
    <Page
      back
      width="form"
      eyebrow="Settings"
      title="Profile"
      intro="Other members see only your name and photo."
    >
      <AvatarPicker />
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        autoComplete="given-name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <View style={arrange.tight}>
        <Text style={text.label}>Units</Text>
        <ChipChoice
          label="Units"
          options={UNIT_SYSTEMS}
          value={units.value}
          onChange={units.onChange}
        />
      </View>
      {form.failure && <Notice tone="error" message={form.failure} />}
      <Button label="Save" busy={form.busy} onPress={form.submit} />
      {hasSaved && !isDirty && <Notice tone="success" icon={Check} message="Saved" />}
      <LeaveGuard when={isDirty} />
    </Page>
  );
}
