import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { Page } from '@/shared/components/layout/Page';
import { useMemberData } from '@/shared/state/useMemberData';
import { readDrafts } from '@/shared/state/useWorkoutDrafts';
import { LogOrDiscard } from '../components/LogOrDiscard';

/** A live class that she kept for later. It may be over by now, so she logs it without the video. */
export function LiveLogScreen({ route, navigation }) {
  const { liveSessionId } = route.params;
  const memberData = useMemberData();
  const [kept] = useState(() =>
    readDrafts(memberData).find((draft) => draft.liveSessionId === liveSessionId),
  );

  if (!kept) {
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
      title={kept.title}
      intro="You joined this class and haven’t logged it yet."
    >
      <LogOrDiscard liveSessionId={liveSessionId} />
      <Button
        label="Go to the class"
        variant="quiet"
        onPress={() => navigation.replace('LiveClass', { liveSessionId })}
      />
    </Page>
  );
}
