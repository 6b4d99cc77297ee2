import { blockAfter } from '@fourte/rules/programs/agenda';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { useAction } from '@/shared/hooks/useAction';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useClasses } from '@/shared/state/useCatalog';
import { usePrograms } from '@/shared/state/usePrograms';
import { nameOf, numberOfDay, programDayOf } from '../utils/programWords';

/** Starts or resumes a program: past the Paywall if it is locked, and after asking if that pauses another. */
function JoinButton({ program, agenda, onJoined, ...button }) {
  const navigation = useNavigation();
  const { isLocked } = useClassViewer();
  const { classesById } = useClasses();
  const [programToPause, setProgramToPause] = useState(null);

  async function join() {
    const enrollment = agenda.enrollmentIn(program);
    await (enrollment?.state === 'paused' ? agenda.resume(enrollment) : agenda.enroll(program));
    onJoined?.();
  }

  const press = useAction(async () => {
    const lessons = program.days.flatMap(({ classIds }) =>
      classIds.flatMap((id) => classesById.get(id) ?? []),
    );
    if (lessons.some(isLocked)) navigation.navigate('Paywall');
    else if (agenda.enrollment?.state === 'active') setProgramToPause(agenda.enrollment.program);
    else await join();
  });

  return (
    <>
      <FieldError message={press.failure} />
      <Button {...button} onPress={press.run} />
      {programToPause && (
        <ConfirmSheet
          title={`Pause ${nameOf(programToPause)}?`}
          message="You follow one program at a time. Its progress is kept, and you can resume it whenever you like."
          confirmLabel="Pause it and switch"
          onConfirm={join}
          onClose={() => setProgramToPause(null)}
        />
      )}
    </>
  );
}

/** The one next thing to do with a program. */
export function ProgramFooter({ program, enrollment, nextDay, agenda }) {
  const navigation = useNavigation();
  const play = usePlayClass();
  const { blocks } = usePrograms();

  if (!enrollment) {
    return (
      <JoinButton
        program={program}
        agenda={agenda}
        label={program.blockNumber ? 'Start this block' : 'Start this program'}
      />
    );
  }
  if (enrollment.state === 'paused') {
    return <JoinButton program={program} agenda={agenda} label="Resume" />;
  }
  if (enrollment.state === 'active') {
    return (
      nextDay.nextLesson && (
        <PlayButton
          lesson={nextDay.nextLesson}
          label={`Start day ${numberOfDay(program, nextDay)}`}
          onPress={() => play(nextDay.nextLesson, programDayOf(enrollment, nextDay))}
        />
      )
    );
  }

  const nextBlock = program.blockNumber && blockAfter(program, blocks, agenda.enrollments);
  return (
    <>
      {nextBlock?.released && (
        <JoinButton
          program={nextBlock}
          agenda={agenda}
          label={`Start block ${nextBlock.blockNumber}`}
          onJoined={() => navigation.setParams({ programId: nextBlock.id })}
        />
      )}
      <JoinButton
        program={program}
        agenda={agenda}
        label="Start again"
        variant={nextBlock?.released ? 'quiet' : 'main'}
      />
    </>
  );
}
