import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { useAction } from '@/shared/hooks/useAction';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { useClasses } from '@/shared/state/useCatalog';
import { nameOf } from '../utils/programWords';

/** Starts or resumes a program: past the Paywall if it is locked, and after asking if that pauses another. */
export function JoinButton({ program, plan, onJoined, ...button }) {
  const navigation = useNavigation();
  const { isLocked } = useClassViewer();
  const { classesById } = useClasses();
  const [programToPause, setProgramToPause] = useState(null);

  async function join() {
    const enrollment = plan.enrollmentIn(program);
    await (enrollment?.state === 'paused' ? plan.resume(enrollment) : plan.enroll(program));
    onJoined?.();
  }

  const press = useAction(async () => {
    const lessons = program.days.flatMap(({ classIds }) =>
      classIds.flatMap((id) => classesById.get(id) ?? []),
    );
    if (lessons.some(isLocked)) navigation.navigate('Paywall');
    else if (plan.enrollment?.state === 'active') setProgramToPause(plan.enrollment.program);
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
