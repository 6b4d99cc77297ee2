import { DELETE_WORD, deletionSchema } from '@fourte/rules/schemas/account';
import { onlineManager } from '@tanstack/react-query';
import { ReadableError } from '@/lib/ReadableError';
import { Button } from '@/shared/components/controls/Button';
import { FormField } from '@/shared/components/forms/FormField';
import { Notice } from '@/shared/components/status/Notice';
import { settingsCopy } from '@/shared/copy/settings';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useServices } from '@/shared/state/useServices';
import { AccountForm } from '../components/AccountForm';

const copy = settingsCopy.deleteAccount;

export function DeleteAccountScreen({ navigation }) {
  const { api, auth } = useServices();
  const { entitlement } = useEntitlement();
  const mayBeBilled = entitlement?.source === 'subscription' || entitlement?.renewingProductId;

  const form = useSchemaForm({
    schema: deletionSchema,
    defaultValues: { word: '' },
    async onSubmit() {
      if (!onlineManager.isOnline()) throw new ReadableError(copy.offline);
      await api.delete('/account').catch((error) => {
        throw error.code === 'unreachable' ? new ReadableError(copy.unanswered) : error;
      });
      // Signing out clears the device, as it does on each of her others when it next calls the server.
      await auth.signOut();
    },
  });

  // Once the request has left, nothing here may look like a way to call it back.
  return (
    <AccountForm
      form={form}
      back={!form.busy}
      eyebrow="Settings"
      title="Delete your account"
      intro={copy.intro}
      submitLabel={form.busy ? 'Deleting your account' : 'Delete my account'}
      submitVariant="danger"
      after={
        !form.busy && (
          <Button
            label="Download my data first"
            variant="quiet"
            onPress={() => navigation.navigate('YourData')}
          />
        )
      }
    >
      {Boolean(mayBeBilled) && <Notice tone="warning" message={copy.billing} />}
      <FormField
        control={form.control}
        name="word"
        label={`Type ${DELETE_WORD}`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        readOnly={form.busy}
      />
    </AccountForm>
  );
}
