import { sectionsOf } from '@fourte/rules/classes/timeline';
import { useState } from 'react';
import { useClassSource } from '../hooks/useClassSource';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';
import { WorkoutPlayer } from './WorkoutPlayer';

/** @param [props.download] - Her download of it, if she has one. */
export function ClassPlayer({ lesson, download, programDay }) {
  const { id, title, thumbUrl, videoUrl } = lesson;
  // The moves must be those of the video that plays, even if the class has been published anew since.
  const [played] = useState(download?.lesson ?? lesson);
  const draft = useWorkoutDraft({
    classId: id,
    liveSessionId: null,
    title,
    durationMin: played.durationMin,
    ...programDay,
  });
  const findUri = useClassSource({ lesson, download, draft });
  return (
    <WorkoutPlayer
      draft={draft}
      findUri={findUri}
      timeline={{ steps: played.moves, sections: sectionsOf(played) }}
      castMedia={{
        url: videoUrl ?? draft.current().videoUrl ?? null,
        title,
        thumbUrl,
        isLive: false,
      }}
    />
  );
}
