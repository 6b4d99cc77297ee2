import { sectionsOf } from '@fourte/rules/classes/timeline';
import { check } from '@fourte/rules/schemas/check';
import { programDayLinkSchema } from '@fourte/rules/schemas/workoutLog';
import { NotPlayingPage } from '../components/NotPlayingPage';
import { WorkoutPlayer } from '../components/WorkoutPlayer';
import { useAdmission } from '../hooks/useAdmission';
import { useClassSource } from '../hooks/useClassSource';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';

/** @param [props.download] - Her download of it, if she has one. */
function ClassPlayer({ lesson, download, programDay }) {
  const draft = useWorkoutDraft({
    classId: lesson.id,
    liveSessionId: null,
    title: lesson.title,
    durationMin: (download?.lesson ?? lesson).durationMin,
    ...programDay,
  });
  const source = useClassSource({ lesson, download, draft });
  return (
    <WorkoutPlayer
      draft={draft}
      source={source}
      timeline={{ steps: source.lesson.moves, sections: sectionsOf(source.lesson) }}
    />
  );
}

export function PlayerScreen({ route }) {
  const { classId } = route.params;
  const { lesson, download, query, isAdmitted } = useAdmission(classId);
  if (!isAdmitted) return <NotPlayingPage classId={classId} query={query} />;
  return (
    <ClassPlayer
      key={classId}
      lesson={lesson}
      download={download}
      programDay={check(programDayLinkSchema, route.params).value}
    />
  );
}
