import { sumOf } from '@fourte/rules/basics/numbers';
import { profileOn } from '@fourte/rules/programs/adjustment';
import { lessonsOfDay } from '@fourte/rules/programs/agenda';
import { judgeProgramFit } from '@fourte/rules/programs/choose';
import { enrollmentIn, isUnderWay } from '@fourte/rules/programs/enrollments';
import { daysWithProgress, nextOpenDay } from '@fourte/rules/programs/progress';
import { describeLevel } from '@fourte/rules/vocabulary';
import Sparkles from '@lucide/icons/icons/sparkles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Chip } from '@/shared/components/controls/Chip';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
import { NotFoundCard } from '@/shared/components/status/NotFoundCard';
import { Notice } from '@/shared/components/status/Notice';
import { FitNote } from '@/shared/components/training/FitNote';
import { useAgenda } from '@/shared/state/useAgenda';
import { useClasses } from '@/shared/state/useCatalog';
import { usePrograms } from '@/shared/state/usePrograms';
import { joinFacts } from '@/shared/utils/format';
import { BlockList } from '../components/BlockList';
import { ComingBlockRow } from '../components/ComingBlockRow';
import { DayGrid } from '../components/DayGrid';
import { EnrollmentActions } from '../components/EnrollmentActions';
import { EnrollmentRecap } from '../components/EnrollmentRecap';
import { MethodWeeks } from '../components/MethodWeeks';
import { ProgramDaySheet } from '../components/ProgramDaySheet';
import { ProgramFooter } from '../components/ProgramFooter';
import { ProgramSummary } from '../components/ProgramSummary';
import { METHOD_NAME, nameOf, STATE_LABELS } from '../utils/programWords';

function statusOf(day, nextDay) {
  if (day.restDay) return 'rest';
  if (day.isDone) return 'done';
  return day === nextDay ? 'next' : 'later';
}

/** A day with her classes, their minutes, a status and, where there is one, a date. */
function dayToShow(day, nextDay, { schedule, profile, classesById }) {
  const date = day.doneOn ?? schedule.find((entry) => entry.day === day)?.date;
  const lessons = lessonsOfDay(day, profileOn(date, profile), classesById);
  return {
    ...day,
    date,
    lessons: lessons.flatMap(({ lesson }) => lesson ?? []),
    minutes: sumOf(lessons, ({ minutes }) => minutes),
    status: statusOf(day, nextDay),
  };
}

function ProgramPage({ program }) {
  const navigation = useNavigation();
  const agenda = useAgenda();
  const { blocks } = usePrograms();
  const [openDayId, setOpenDayId] = useState(null);
  const enrollment = enrollmentIn(program, agenda.enrollments);
  const finished = agenda.enrollments.find(
    ({ programId, state }) => programId === program.id && state === 'completed',
  );
  const programDays = enrollment?.days ?? daysWithProgress(program);
  const nextDay =
    enrollment?.state === 'active' ? agenda.schedule[0].day : nextOpenDay(programDays);
  const days = programDays.map((day) => dayToShow(day, nextDay, agenda));
  const openDay = programDays.find(({ id }) => id === openDayId);
  const open = ({ id }) => setOpenDayId(id);
  const fit = judgeProgramFit(program, agenda.profile, agenda.classesById);
  const isBlock = program.blockNumber !== null;
  const standing = { program, enrollment, agenda };

  return (
    <Page
      back
      width="page"
      eyebrow={joinFacts(
        isBlock ? nameOf(program) : describeLevel(program),
        STATE_LABELS[enrollment?.state],
      )}
      title={isBlock ? METHOD_NAME : program.title}
      intro={program.description}
      actions={
        isBlock && <Chip label="How it works" onPress={() => navigation.navigate('Method')} />
      }
      footer={<ProgramFooter {...standing} nextDay={nextDay} />}
    >
      {fit && <FitNote fit={fit} />}
      {Boolean(program.whatsNew) && (
        <Notice
          icon={Sparkles}
          message={`New in this ${isBlock ? 'block' : 'program'}\n${program.whatsNew}`}
        />
      )}
      {finished && !isUnderWay(enrollment) && (
        <EnrollmentRecap title="What you did" enrollment={finished} />
      )}
      {isBlock ? (
        <>
          <MethodWeeks days={days} today={agenda.today} onOpen={open} />
          <BlockList
            blocks={blocks
              .filter(({ blockNumber }) => blockNumber > program.blockNumber)
              .slice(0, 1)}
            agenda={agenda}
          />
        </>
      ) : (
        <Columns
          first={<DayGrid days={days} onOpen={open} />}
          second={<ProgramSummary days={days} today={agenda.today} onOpen={open} />}
        />
      )}
      {isUnderWay(enrollment) && (
        <>
          <EnrollmentActions enrollment={enrollment} days={days} agenda={agenda} />
          {finished && <EnrollmentRecap title="What you did last time" enrollment={finished} />}
        </>
      )}
      {openDay && (
        <ProgramDaySheet
          key={openDayId}
          {...standing}
          day={openDay}
          onClose={() => setOpenDayId(null)}
        />
      )}
    </Page>
  );
}

export function ProgramDetailScreen({ route }) {
  const { query, programs } = usePrograms();
  const { query: classesQuery } = useClasses();
  const program = programs.find(({ id }) => id === route.params.programId);
  if (program?.released) {
    if (classesQuery.data) return <ProgramPage key={program.id} program={program} />;
    return (
      <Page back width="page" title={nameOf(program)} intro={program.description}>
        <Loaded query={classesQuery} />
      </Page>
    );
  }

  return (
    <Page back title="Program">
      <Loaded query={query}>
        {() => (program ? <ComingBlockRow block={program} /> : <NotFoundCard thing="program" />)}
      </Loaded>
    </Page>
  );
}
