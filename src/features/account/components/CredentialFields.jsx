import { FormField } from '@/shared/components/forms/FormField';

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
  return (
    <FormField
      name="password"
      label="Password"
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      placeholder={isNew ? 'At least 8 characters' : undefined}
      enterKeyHint="go"
      {...props}
    />
  );
}
