import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import { useState } from 'react';
import { FormField } from '@/shared/components/forms/FormField';
import { useServices } from '@/shared/state/useServices';

export function NameField(props) {
  return (
    <FormField
      name="displayName"
      label="Name"
      autoComplete="given-name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** @param {boolean} [props.isNew] - She is choosing it, so a password manager may offer one. */
export function PasswordField({ isNew, ...props }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      name="password"
      label="Password"
      secureTextEntry={!isShown}
      action={{
        icon: isShown ? EyeOff : Eye,
        label: isShown ? 'Hide password' : 'Show password',
        repeats: true,
        onPress: () => setIsShown(!isShown),
      }}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      placeholder={isNew ? 'At least 8 characters' : undefined}
      enterKeyHint="go"
      {...props}
    />
  );
}

/** The `code` of a `useSchemaForm` form, for the one that was mailed to `email`. */
export function CodeField({ form, email }) {
  const { MailPreview } = useServices();
  const fillIn = (code) => form.setValue('code', code, { shouldValidate: true });
  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      {MailPreview && <MailPreview email={email} onCode={fillIn} />}
    </>
  );
}
