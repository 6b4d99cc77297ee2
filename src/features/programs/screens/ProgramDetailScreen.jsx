import { sumOf } from '@fourte/rules/basics/numbers';
import { untouchedDays } from '@fourte/rules/programs/enrollments';
import { describeLevel } from '@fourte/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Chip } from '@/shared/components/controls/Chip';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { trainingCopy } from '@/shared/copy/training';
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
import { useAgenda } from '../hooks/useAgenda';
import { METHOD_NAME, nameOf, STATE_LABELS } from '../utils/programWords';

function statusOf(day, nextDay) {
  if (day.restDay) return 'rest';
  if (day.isDone) return 'done';
  return day === nextDay ? 'next' : 'later';
}

/** A program's days with her classes, their minutes, a status and, where there is one, a date. */
function daysToShow(program, enrollment, agenda) {
  const days = enrollment?.days ?? untouchedDays(program);
  const nextDay = days.find(({ isDone, restDay }) => !isDone && !restDay);
  return days.map((day) => {
    const lessons = agenda.lessonsOf(enrollment, day).filter(({ lesson }) => lesson);
    return {
      ...day,
      lessons,
      nextLesson: lessons.find(({ isDone }) => !isDone)?.lesson,
      minutes: sumOf(lessons, ({ lesson }) => lesson.durationMin),
      status: statusOf(day, nextDay),
      date: day.doneOn ?? agenda.schedule.find((entry) => entry.day === day)?.date,
    };
  });
}

function ProgramPage({ program }) {
  const navigation = useNavigation();
  const agenda = useAgenda();
  const { blocks } = usePrograms();
  const [openIndex, setOpenIndex] = useState(null);
  const enrollment = agenda.enrollmentIn(program);
  const days = daysToShow(program, enrollment, agenda);
  const nextDay = days.find(({ status }) => status === 'next');
  const open = ({ dayIndex }) => setOpenIndex(dayIndex);
  const isBlock = program.blockNumber !== null;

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
      footer={
        <ProgramFooter
          program={program}
          enrollment={enrollment}
          nextDay={nextDay}
          agenda={agenda}
        />
      }
    >
      {enrollment?.state === 'completed' && <EnrollmentRecap enrollment={enrollment} />}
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
      {enrollment && enrollment.state !== 'completed' && (
        <EnrollmentActions enrollment={enrollment} days={days} agenda={agenda} />
      )}
      {openIndex !== null && (
        <ProgramDaySheet
          program={program}
          enrollment={enrollment}
          day={days[openIndex - 1]}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Page>
  );
}

export function ProgramDetailScreen({ route, navigation }) {
  const { query, programs } = usePrograms();
  const program = programs.find(({ id }) => id === route.params.programId);
  if (program?.released) return <ProgramPage key={program.id} program={program} />;

  const seeOthers = { label: 'See programs', onPress: () => navigation.popTo('Programs') };
  return (
    <Page back title="Program">
      <Loaded query={query}>
        {() =>
          program ? (
            <ComingBlockRow block={program} />
          ) : (
            <EmptyCard {...trainingCopy.programGone} action={seeOthers} />
          )
        }
      </Loaded>
    </Page>
  );
}
