import { describeLevel } from '@fourte/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Chip } from '@/shared/components/controls/Chip';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { usePrograms } from '@/shared/state/usePrograms';
import { dotted } from '@/shared/utils/format';
import { usePlan } from '../hooks/usePlan';
import { daysToShow } from '../utils/daysToShow';
import { METHOD_NAME, nameOf, STATE_LABELS } from '../utils/programWords';
import { BlockList } from './BlockList';
import { DayGrid } from './DayGrid';
import { EnrollmentActions } from './EnrollmentActions';
import { EnrollmentRecap } from './EnrollmentRecap';
import { MethodWeeks } from './MethodWeeks';
import { ProgramDaySheet } from './ProgramDaySheet';
import { ProgramFooter } from './ProgramFooter';
import { ProgramSummary } from './ProgramSummary';

export function ProgramPage({ program }) {
  const navigation = useNavigation();
  const plan = usePlan();
  const { blocks } = usePrograms();
  const [openIndex, setOpenIndex] = useState(null);
  const enrollment = plan.enrollmentIn(program);
  const days = daysToShow(program, enrollment, plan);
  const nextDay = days.find(({ status }) => status === 'next');
  const open = ({ dayIndex }) => setOpenIndex(dayIndex);
  const isBlock = program.blockNumber !== null;

  return (
    <Page
      back
      width="page"
      eyebrow={dotted(
        isBlock ? nameOf(program) : describeLevel(program),
        STATE_LABELS[enrollment?.state],
      )}
      title={isBlock ? METHOD_NAME : program.title}
      intro={program.description}
      actions={
        isBlock && <Chip label="How it works" onPress={() => navigation.navigate('Method')} />
      }
      footer={
        <ProgramFooter program={program} enrollment={enrollment} nextDay={nextDay} plan={plan} />
      }
    >
      {enrollment?.state === 'completed' && <EnrollmentRecap enrollment={enrollment} />}
      {isBlock ? (
        <>
          <MethodWeeks days={days} today={plan.today} onOpen={open} />
          <BlockList
            blocks={blocks
              .filter(({ blockNumber }) => blockNumber > program.blockNumber)
              .slice(0, 1)}
            plan={plan}
          />
        </>
      ) : (
        <Columns
          first={<DayGrid days={days} onOpen={open} />}
          second={<ProgramSummary days={days} today={plan.today} onOpen={open} />}
        />
      )}
      {enrollment && enrollment.state !== 'completed' && (
        <EnrollmentActions enrollment={enrollment} days={days} plan={plan} />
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
