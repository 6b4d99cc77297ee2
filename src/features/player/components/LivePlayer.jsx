import { wholeVideo } from '@fourte/rules/workouts/workoutDraft';
import { useEffect } from 'react';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { useLiveSource } from '../hooks/useLiveSource';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';
import { LiveGuide } from './LiveGuide';
import { WorkoutPlayer } from './WorkoutPlayer';

export function LivePlayer({ session }) {
  const { id, title, durationMin } = session;
  const draft = useWorkoutDraft({
    classId: null,
    liveSessionId: id,
    title,
    parts: wholeVideo(durationMin * 60),
  });
  const source = useLiveSource(session);
  // The instructor may extend the class while she is in it.
  useEffect(() => draft.change({ parts: wholeVideo(durationMin * 60) }), [draft, durationMin]);

  return (
    <WorkoutPlayer
      draft={draft}
      source={source}
      liveGuide={
        <LiveGuide session={session}>
          <ClinicianNote />
        </LiveGuide>
      }
    />
  );
}
