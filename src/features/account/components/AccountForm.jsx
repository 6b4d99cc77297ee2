import { Button } from '@/shared/components/controls/Button';
import { Page } from '@/shared/components/layout/Page';
import { Notice } from '@/shared/components/status/Notice';
import { useGoBack } from '@/shared/hooks/useGoBack';

/** A short form whose button follows its fields, so that the keyboard never covers it. */
export function AccountForm({ form, submitLabel, submitVariant, after, children, ...title }) {
  return (
    <Page back width="form" {...title}>
      {children}
      {form.failure && <Notice tone="error" message={form.failure} />}
      <Button label={submitLabel} variant={submitVariant} busy={form.busy} onPress={form.submit} />
      {after}
    </Page>
  );
}

/** Takes the place of a form in Settings once it has done its work. */
export function DonePage({ title, message }) {
  return (
    <Page back width="form" eyebrow="Settings" title={title}>
      <Notice tone="success" message={message} />
      <Button label="Done" onPress={useGoBack()} />
    </Page>
  );
}
