import { Button } from '@/shared/components/controls/Button';
import { Page } from '@/shared/components/layout/Page';
import { Notice } from '@/shared/components/status/Notice';

/** A short form whose button follows its fields, so that the keyboard never covers it. */
export function AccountForm({ form, submitLabel, after, children, ...title }) {
  return (
    <Page back width="form" {...title}>
      {children}
      {form.failure && <Notice tone="error" message={form.failure} />}
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
      {after}
    </Page>
  );
}
