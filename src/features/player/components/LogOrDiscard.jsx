import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';
import { LogSheet } from './LogSheet';

/** The ways to close a kept workout whose class can't play now. */
export function LogOrDiscard({ classId = null, liveSessionId = null }) {
  const goBack = useGoBack();
  const draft = useWorkoutDraft({ classId, liveSessionId });
  const [isLogging, setIsLogging] = useState(false);
  const discard = useAction(() => draft.remove().then(goBack));
  return (
    <>
      <FieldError message={discard.failure} />
      <Button label="Log it" onPress={() => setIsLogging(true)} />
      <Button label="Discard" variant="danger" onPress={discard.run} />
      {isLogging && <LogSheet draft={draft} onClose={() => setIsLogging(false)} />}
    </>
  );
}
