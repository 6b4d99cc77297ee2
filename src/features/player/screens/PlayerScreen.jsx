import { useState } from 'react';
import { Section } from '@/shared/components/layout/Section';
import { useMemberData } from '@/shared/state/useMemberData';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { keptWorkoutOf } from '@/shared/state/useWorkoutDrafts';
import { KeptWorkoutPage } from '../components/KeptWorkoutPage';
import { LogOrDiscard } from '../components/LogOrDiscard';
import { NotPlayingPage } from '../components/NotPlayingPage';
import { WorkoutPlayer } from '../components/WorkoutPlayer';
import { useAdmission } from '../hooks/useAdmission';
import { useClassLink } from '../hooks/useClassLink';
import { useClassSource } from '../hooks/useClassSource';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';

const NO_PROGRAM_DAY = { enrollmentId: null, dayIndex: null, dayId: null };

/** @param [props.download] - Her download of it, if she has one. */
function ClassPlayer({ lesson, download, workout }) {
  const draft = useWorkoutDraft({
    classId: lesson.id,
    liveSessionId: null,
    title: lesson.title,
    ...workout,
  });
  const source = useClassSource({ lesson, download, draft });
  return <WorkoutPlayer draft={draft} source={source} />;
}

/** Plays a class, unless she left it unfinished on an earlier day: then she is asked first. */
function AdmittedClass({ lesson, download, params }) {
  const memberData = useMemberData();
  const { today, energy } = useTrainingProfile();
  const [kept] = useState(() => keptWorkoutOf(memberData, lesson.id));
  const [choice, setChoice] = useState(kept?.day < today ? null : 'resume');
  // A kept workout stays with its program day, also when she starts it over.
  const { programDay, limitMin } = useClassLink(
    { ...kept, ...params },
    choice === 'resume' && kept,
  );

  if (!choice) {
    return (
      <KeptWorkoutPage
        lesson={download?.lesson ?? lesson}
        onResume={() => setChoice('resume')}
        onStartOver={() => setChoice('startOver')}
      />
    );
  }
  const workout = { ...NO_PROGRAM_DAY, ...programDay, limitMin, energy };
  return <ClassPlayer lesson={lesson} download={download} workout={workout} />;
}

export function PlayerScreen({ route: { params } }) {
  const { classId } = params;
  const { lesson, download, query, isAdmitted } = useAdmission(classId);
  const memberData = useMemberData();
  if (!isAdmitted) {
    const isStranded = (query.isError || query.isPaused) && keptWorkoutOf(memberData, classId);
    return (
      <NotPlayingPage classId={classId} query={query}>
        {isStranded && (
          <Section title="Your unfinished workout">
            <LogOrDiscard classId={classId} />
          </Section>
        )}
      </NotPlayingPage>
    );
  }
  return <AdmittedClass key={classId} lesson={lesson} download={download} params={params} />;
}
