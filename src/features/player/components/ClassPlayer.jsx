import { sectionsOf } from '@fourte/rules/timeline';
import { useMemo } from 'react';
import { useClassSource } from '../hooks/useClassSource';
import { useDraft } from '../hooks/useDraft';
import { WorkoutPlayer } from './WorkoutPlayer';

export function ClassPlayer({ lesson, download, programDay }) {
  const { id, title, durationMin, thumbUrl, videoUrl } = lesson;
  const draft = useDraft({ classId: id, liveSessionId: null, title, durationMin, ...programDay });
  const findUri = useClassSource({ lesson, download, draft });
  const timeline = useMemo(() => ({ steps: lesson.moves, sections: sectionsOf(lesson) }), [lesson]);
  return (
    <WorkoutPlayer
      draft={draft}
      findUri={findUri}
      timeline={timeline}
      castMedia={{ url: videoUrl ?? draft.current().videoUrl, title, thumbUrl, isLive: false }}
    />
  );
}
