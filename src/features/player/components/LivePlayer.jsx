import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useRef } from 'react';
import { Row } from '@/shared/components/controls/Row';
import { Section } from '@/shared/components/layout/Section';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { useProfile } from '@/shared/state/useProfile';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';
import { WorkoutPlayer } from './WorkoutPlayer';

export function LivePlayer({ session: { id, title, durationMin, streamUrl } }) {
  const { goEasyOn } = useProfile().profile;
  const draft = useWorkoutDraft({ classId: null, liveSessionId: id, title, durationMin });
  // The instructor may move to another stream in the middle of a class.
  const latestUrl = useRef(streamUrl);
  useEffect(() => {
    latestUrl.current = streamUrl;
  }, [streamUrl]);

  return (
    <WorkoutPlayer
      draft={draft}
      findUri={async () => latestUrl.current}
      castMedia={{ url: streamUrl, title, isLive: true }}
      liveGuide={
        <Section title={`${durationMin} min`}>
          <Row
            icon={Radio}
            title="You’re training live"
            detail="Go at your own pace, and rest whenever you need to. Tap Finish to log it."
          />
          <ClinicianNote goEasyOn={goEasyOn} />
        </Section>
      }
    />
  );
}
