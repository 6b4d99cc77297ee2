import { blockAfter } from '@fourte/rules/programs/choose';
import { enrollmentIn, isOpenToHer } from '@fourte/rules/programs/enrollments';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { usePrograms } from '@/shared/state/usePrograms';
import { useProgramGate } from '../hooks/useProgramGate';
import { nameOf, numberOfDay } from '../utils/programWords';
import { workoutLinkOf } from '../utils/workoutLink';

/** What to ask before she joins, if that repeats a program or pauses another. */
function questionBeforeJoining(program, { enrollment: current, enrollments }) {
  const toPause = current?.state === 'active' && nameOf(current.program);
  if (enrollmentIn(program, enrollments)?.state === 'completed') {
    const pause = toPause ? ` ${toPause} pauses, and keeps its progress.` : '';
    return {
      title: `Start ${nameOf(program)} again?`,
      message: `You’ll begin at day 1, and the recap of your last time stays.${pause}`,
      confirmLabel: 'Start from day 1',
    };
  }
  if (!toPause) return null;
  return {
    title: `Pause ${toPause}?`,
    message:
      'You follow one program at a time. Your progress is saved, and you can resume it whenever you like.',
    confirmLabel: 'Pause it and switch',
  };
}

/** Starts or resumes a program. */
function JoinButton({ program, agenda, onJoined, ...button }) {
  const [question, setQuestion] = useState(null);

  async function join() {
    await agenda.join(program);
    onJoined?.();
  }

  const press = useProgramGate(program, () => {
    const asked = questionBeforeJoining(program, agenda);
    return asked ? setQuestion(asked) : join();
  });

  return (
    <>
      <FieldError message={press.failure} />
      <Button {...button} onPress={press.run} />
      {question && (
        <ConfirmSheet {...question} onConfirm={join} onClose={() => setQuestion(null)} />
      )}
    </>
  );
}

function NextBlockButton({ block, agenda }) {
  const navigation = useNavigation();
  const open = () => navigation.setParams({ programId: block.id });
  const name = `block ${block.blockNumber}`;
  if (enrollmentIn(block, agenda.enrollments)) {
    return <Button label={`Go to ${name}`} onPress={open} />;
  }
  return <JoinButton program={block} agenda={agenda} label={`Start ${name}`} onJoined={open} />;
}

/** The one next thing to do with a program. */
export function ProgramFooter({ program, enrollment, nextDay, agenda }) {
  const navigation = useNavigation();
  const play = usePlayClass();
  const { blocks } = usePrograms();
  const joining = { program, agenda };

  if (!isOpenToHer(program, agenda.profile)) {
    return (
      <Button
        label="Set your life stage to start"
        onPress={() => navigation.navigate('TrainingProfile')}
      />
    );
  }
  if (!enrollment) {
    return (
      <JoinButton
        {...joining}
        label={program.blockNumber ? 'Start this block' : 'Start this program'}
      />
    );
  }
  if (enrollment.state === 'paused') return <JoinButton {...joining} label="Resume" />;
  if (enrollment.state === 'active') {
    const workout = agenda.workoutOf(enrollment, nextDay);
    const { lesson } = workout;
    return (
      lesson && (
        <PlayButton
          lesson={lesson}
          label={`Start day ${numberOfDay(program, nextDay)}`}
          onPress={() => play(lesson, workoutLinkOf(workout, agenda.profile))}
        />
      )
    );
  }

  const nextBlock = program.blockNumber && blockAfter(program, blocks, agenda.enrollments);
  return (
    <>
      {nextBlock?.released && <NextBlockButton block={nextBlock} agenda={agenda} />}
      <JoinButton
        {...joining}
        label="Start again"
        variant={nextBlock?.released ? 'quiet' : 'main'}
      />
    </>
  );
}
