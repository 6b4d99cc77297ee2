import { countOf } from '@fourte/rules/basics/text';
import { workoutLogSchema } from '@fourte/rules/schemas/workoutLog';
import { awaitsUpload } from '@fourte/rules/sync';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useMemo, useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { Row } from '@/shared/components/controls/Row';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { ListPage } from '@/shared/components/layout/ListPage';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { SheetQuestion } from '@/shared/components/sheets/SheetQuestion';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { trainingCopy } from '@/shared/copy/training';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { joinFacts, formatDay } from '@/shared/utils/format';
import { LogFields } from '../components/LogFields';
import { useLogTitle } from '../hooks/useLogTitle';

function describeLog(log) {
  const { day, minutes, rpe, avgHr, myzoneEffortPts } = log;
  return joinFacts(
    formatDay(day, 'year'),
    `${minutes} min`,
    `RPE ${rpe}`,
    avgHr && `${avgHr} bpm`,
    myzoneEffortPts && countOf(myzoneEffortPts, 'effort point'),
    awaitsUpload(log) && 'Waiting to sync',
  );
}

function EditLogSheet({ log, title, onClose }) {
  const { save, remove } = useWorkoutLogs();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useSchemaForm({
    schema: workoutLogSchema,
    defaultValues: log,
    async onSubmit(corrected) {
      await save({ ...corrected, id: log.id });
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        isDeleting ? (
          <SheetQuestion
            question="Delete this workout? Its minutes and loads leave your history, and its program day opens again."
            cancelLabel="Keep it"
            confirmLabel="Delete"
            onCancel={() => setIsDeleting(false)}
            onConfirm={() => remove(log.id).then(onClose)}
          />
        ) : (
          <SubmitButton form={form} label="Save changes" />
        )
      }
    >
      <LogFields control={form.control} />
      <Button label="Delete workout" variant="danger" onPress={() => setIsDeleting(true)} />
    </Sheet>
  );
}

export function WorkoutHistoryScreen() {
  const { logs } = useWorkoutLogs();
  const titleOf = useLogTitle();
  const [openLog, setOpenLog] = useState(null);
  return (
    <ListPage
      back
      eyebrow={countOf(logs.length, 'workout')}
      title="Your workouts"
      items={useMemo(() => [...logs].reverse(), [logs])}
      renderItem={(log) => (
        <Row title={titleOf(log)} detail={describeLog(log)} onPress={() => setOpenLog(log)} />
      )}
      empty={<EmptyCard icon={Dumbbell} {...trainingCopy.noWorkouts} />}
    >
      {openLog && (
        <EditLogSheet log={openLog} title={titleOf(openLog)} onClose={() => setOpenLog(null)} />
      )}
    </ListPage>
  );
}
