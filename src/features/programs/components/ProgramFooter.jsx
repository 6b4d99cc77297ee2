import { blockAfter } from '@fourte/rules/programs/agenda';
import { useNavigation } from '@react-navigation/native';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { usePrograms } from '@/shared/state/usePrograms';
import { numberOfDay, programDayOf } from '../utils/programWords';
import { JoinButton } from './JoinButton';

/** The one next thing to do with a program. */
export function ProgramFooter({ program, enrollment, nextDay, plan }) {
  const navigation = useNavigation();
  const play = usePlayClass();
  const { blocks } = usePrograms();

  if (!enrollment) {
    return (
      <JoinButton
        program={program}
        plan={plan}
        label={program.blockNumber ? 'Start this block' : 'Start this program'}
      />
    );
  }
  if (enrollment.state === 'paused') {
    return <JoinButton program={program} plan={plan} label="Resume" />;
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

  const nextBlock = program.blockNumber && blockAfter(program, blocks, plan.enrollments);
  return (
    <>
      {nextBlock?.released && (
        <JoinButton
          program={nextBlock}
          plan={plan}
          label={`Start block ${nextBlock.blockNumber}`}
          onJoined={() => navigation.setParams({ programId: nextBlock.id })}
        />
      )}
      <JoinButton
        program={program}
        plan={plan}
        label="Start again"
        variant={nextBlock?.released ? 'quiet' : 'main'}
      />
    </>
  );
}
