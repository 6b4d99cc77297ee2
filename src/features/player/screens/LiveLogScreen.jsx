import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Page } from '@/shared/components/layout/Page';
import { useAction } from '@/shared/hooks/useAction';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { LogSheet } from '../components/LogSheet';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';

/** A live class that she kept for later. It may be over by now, so she logs it without the video. */
export function LiveLogScreen({ route, navigation }) {
  const { liveSessionId } = route.params;
  const goBack = useGoBack();
  const draft = useWorkoutDraft({ classId: null, liveSessionId });
  const [isLogging, setIsLogging] = useState(false);
  const discard = useAction(() => draft.remove().then(goBack));
  const { title } = draft.current();

  if (!title) {
    return (
      <Page
        back
        width="form"
        title="Nothing to log"
        intro="This class is already logged or discarded."
      />
    );
  }
  return (
    <Page
      back
      width="form"
      eyebrow="Live class"
      title={title}
      intro="You joined this class and haven’t logged it yet."
    >
      <FieldError message={discard.failure} />
      <Button label="Log it" onPress={() => setIsLogging(true)} />
      <Button
        label="Go to the class"
        variant="secondary"
        onPress={() => navigation.replace('LiveClass', { liveSessionId })}
      />
      <Button label="Discard" variant="danger" onPress={discard.run} />
      {isLogging && <LogSheet draft={draft} onClose={() => setIsLogging(false)} />}
    </Page>
  );
}
