import Radio from 'lucide-react-native/icons/radio';
import { Row } from '@/shared/components/controls/Row';
import { Section } from '@/shared/components/layout/Section';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { useProfile } from '@/shared/state/useProfile';
import { useLiveSource } from '../hooks/useLiveSource';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';
import { WorkoutPlayer } from './WorkoutPlayer';

export function LivePlayer({ session }) {
  const { id, title, durationMin } = session;
  const { goEasyOn } = useProfile().profile;
  const draft = useWorkoutDraft({ classId: null, liveSessionId: id, title, durationMin });
  const source = useLiveSource(session);

  return (
    <WorkoutPlayer
      draft={draft}
      source={source}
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
