import { UNIT_SYSTEMS } from '@fourte/rules/basics/units';
import { profileChangeSchema } from '@fourte/rules/schemas/profile';
import Check from '@lucide/icons/icons/check';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { NameField } from '@/features/account/components/CredentialFields';
import { AvatarPicker } from '@/features/community/components/AvatarPicker';
import { Button } from '@/shared/components/controls/Button';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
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
      // A field that she left alone may have changed on another device since the form opened.
      const edited = Object.entries(values).filter(([name]) => dirtyFields[name]);
      await changeProfile(Object.fromEntries(edited));
      form.reset(values);
      setHasSaved(true);
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { field: units } = useController({ control: form.control, name: 'units' });

  const { reset } = form;
  useEffect(
    () =>
      reset({ displayName: profile.displayName, units: profile.units }, { keepDirtyValues: true }),
    [reset, profile.displayName, profile.units],
  );

  return (
    <Page
      back
      width="form"
      eyebrow="Settings"
      title="Profile"
      intro="Other members see only your name and photo."
    >
      <AvatarPicker />
      <NameField control={form.control} onSubmitEditing={form.submit} />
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
