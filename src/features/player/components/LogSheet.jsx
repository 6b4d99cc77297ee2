import { useState } from 'react';
import { LogFields } from '@/features/workouts/components/LogFields';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useLogForm } from '../hooks/useLogForm';

let SlidingPanel;

/** Its animation libraries outweigh all the screens together, so they load while she trains. */
export async function preloadLogSheet() {
  ({ SlidingPanel } = await import('./SlidingPanel'));
}

export function LogSheet({ draft, steps = [], onClose }) {
  const form = useLogForm(draft, steps);
  // Logging never waits for that download: without it, the sheet simply doesn't slide.
  const [Panel] = useState(() => SlidingPanel);
  return (
    <Sheet
      Panel={Panel}
      eyebrow={draft.current().title}
      title="How did it feel?"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save workout" />}
    >
      <LogFields withAdvice control={form.control} />
    </Sheet>
  );
}
