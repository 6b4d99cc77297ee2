import { localDay } from '@fourte/rules/basics/days';
import { suggestedProgram } from '@fourte/rules/programs/choose';
import { enrollmentIn } from '@fourte/rules/programs/enrollments';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useProgramGate } from '@/features/programs/hooks/useProgramGate';
import { describeProgress, nameOf } from '@/features/programs/utils/programWords';
import { Button } from '@/shared/components/controls/Button';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Loaded } from '@/shared/components/status/Loaded';
import { useAction } from '@/shared/hooks/useAction';
import { useClasses } from '@/shared/state/useCatalog';
import { usePrograms } from '@/shared/state/usePrograms';
import { arrange, colors } from '@/shared/theme';
import { formatFarDay } from '@/shared/utils/format';
import { ActiveProgram } from './ActiveProgram';
import { TodayCard } from './TodayCard';

/** Undefined until the catalog is here, which says what fits her and what is locked. */
function useSuggestedProgram(agenda) {
  const { programs } = usePrograms();
  return useClasses().query.data && suggestedProgram(programs, agenda);
}

function labelToStart(program, { enrollments }) {
  const state = enrollmentIn(program, enrollments)?.state;
  const knowsMethod = enrollments.some((enrollment) => enrollment.program.blockNumber);
  const block = knowsMethod ? `block ${program.blockNumber}` : 'the four-day method';
  const name = program.blockNumber ? block : program.title;
  return { paused: `Resume ${name}`, completed: `Open ${name}` }[state] ?? `Start ${name}`;
}

/** One tap starts it. A program that she has finished opens instead, since starting again asks first. */
function StartButton({ program, agenda, variant }) {
  const navigation = useNavigation();
  const start = useProgramGate(program, () =>
    enrollmentIn(program, agenda.enrollments)?.state === 'completed'
      ? navigation.navigate('ProgramDetail', { programId: program.id })
      : agenda.join(program),
  );
  return (
    <>
      <FieldError message={start.failure} />
      <Button label={labelToStart(program, agenda)} variant={variant} onPress={start.run} />
    </>
  );
}

function ChooseButton({ variant }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Choose a program"
      variant={variant}
      onPress={() => navigation.navigate('Programs')}
    />
  );
}

function describeSuggestion(program) {
  if (!program) return 'Follow a program, and your next workout will be waiting here.';
  return program.blockNumber
    ? 'The four-day method trains your whole body in under three hours a week, with what you have at home.'
    : program.description;
}

function NoProgramCard({ agenda, variant }) {
  const program = useSuggestedProgram(agenda);
  return (
    <TodayCard
      eyebrow="Your program"
      title="Know what to do each day"
      detail={describeSuggestion(program)}
    >
      {program && <StartButton program={program} agenda={agenda} variant={variant} />}
      <ChooseButton variant={program ? 'secondary' : variant} />
    </TodayCard>
  );
}

function PausedCard({ agenda: { enrollment, join }, variant, onOpenProgram }) {
  const resume = useAction(() => join(enrollment.program));
  return (
    <TodayCard
      color={colors.warm}
      eyebrow="Paused"
      title={nameOf(enrollment.program)}
      detail={`${describeProgress(enrollment)}. It’s right where you left it.`}
      onOpen={onOpenProgram}
    >
      <FieldError message={resume.failure} />
      <Button label="Resume" variant={variant} onPress={resume.run} />
    </TodayCard>
  );
}

function FinishedCard({ agenda, variant, onOpenProgram }) {
  const navigation = useNavigation();
  const { enrollment } = agenda;
  const next = useSuggestedProgram(agenda);
  return (
    <TodayCard
      color={colors.success}
      eyebrow="Finished"
      title={nameOf(enrollment.program)}
      detail={`${describeProgress(enrollment)}. Well done.`}
    >
      {next && next !== enrollment.program && (
        <StartButton program={next} agenda={agenda} variant={variant} />
      )}
      <View style={arrange.wrap}>
        <Chip label="See your recap" onPress={onOpenProgram} />
        <Chip label="Choose a program" onPress={() => navigation.navigate('Programs')} />
      </View>
    </TodayCard>
  );
}

function UnavailableCard({ agenda: { enrollment, today }, variant }) {
  const { program } = enrollment;
  const until = program.publishedAt
    ? `until ${formatFarDay(localDay(program.publishedAt), today, 'weekday')}`
    : 'for now';
  return (
    <TodayCard
      color={colors.warm}
      eyebrow="On hold"
      title={nameOf(program)}
      detail={`The instructor has taken it down ${until}. What you’ve done is kept, and will be here when it’s back.`}
    >
      <ChooseButton variant={variant} />
    </TodayCard>
  );
}

const CARDS = {
  active: ActiveProgram,
  paused: PausedCard,
  completed: FinishedCard,
  unavailable: UnavailableCard,
};

/** @param {boolean} props.leads - False under another card, which then has the screen's main button. */
export function TodaysProgram({ agenda, leads, onOpenSheet }) {
  const navigation = useNavigation();
  const { query } = usePrograms();
  const { enrollment } = agenda;
  if (enrollment && !query.data) return <Loaded query={query} />;

  const ProgramCard = CARDS[enrollment?.state] ?? NoProgramCard;
  return (
    <ProgramCard
      agenda={agenda}
      variant={leads ? 'main' : 'secondary'}
      onOpenProgram={() =>
        navigation.navigate('ProgramDetail', { programId: enrollment.programId })
      }
      onOpenSheet={onOpenSheet}
    />
  );
}
