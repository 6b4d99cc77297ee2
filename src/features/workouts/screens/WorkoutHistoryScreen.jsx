import { countOf } from '@fourte/rules/basics/text';
import { workoutLogSchema } from '@fourte/rules/schemas/workoutLog';
import { awaitsUpload } from '@fourte/rules/sync';
import { ACTIVITIES, ENERGY_LEVELS, isLowDay } from '@fourte/rules/workouts/logAnswers';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Footprints from '@lucide/icons/icons/footprints';
import { useMemo, useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { Row } from '@/shared/components/controls/Row';
import { FormSheet } from '@/shared/components/forms/FormSheet';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { ListPage } from '@/shared/components/layout/ListPage';
import { SheetQuestion } from '@/shared/components/sheets/SheetQuestion';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { trainingCopy } from '@/shared/copy/training';
import { useBrowseActions } from '@/shared/hooks/useBrowseActions';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { colors } from '@/shared/theme';
import { joinFacts, formatDay } from '@/shared/utils/format';
import { ActivityFields } from '../components/ActivityFields';
import { AddedWeightsNotice } from '../components/AddedWeightsNotice';
import { LogFields } from '../components/LogFields';
import { useLogTitle } from '../hooks/useLogTitle';
import { useSaveLog } from '../hooks/useSaveLog';
import { describeLogCount } from '../utils/describeLogCount';

const WORKOUT = {
  row: { icon: Dumbbell },
  Fields: LogFields,
  deleteLabel: 'Delete workout',
  deleteQuestion:
    'Delete this workout? Its minutes and weights will no longer count, and its program day goes back to not done.',
};

const ACTIVITY = {
  row: { icon: Footprints, iconColor: colors.success },
  Fields: ActivityFields,
  deleteLabel: 'Delete activity',
  deleteQuestion: 'Delete this activity? Its minutes will no longer count.',
};

const kindOf = (log) => (log.activity ? ACTIVITY : WORKOUT);

function describeLog(log) {
  const { day, minutes, rpe, avgHr, myzoneEffortPts } = log;
  const facts = joinFacts(
    `${minutes} min`,
    rpe && `Effort ${rpe}/10`,
    isLowDay(log) && ENERGY_LEVELS[log.energy],
    avgHr && `${avgHr} bpm`,
    myzoneEffortPts && countOf(myzoneEffortPts, 'effort point'),
    awaitsUpload(log) && 'Waiting to sync',
  );
  return `${formatDay(day, 'year')}\n${facts}`;
}

function EditLogSheet({ log, title, onClose }) {
  const { remove } = useWorkoutLogs();
  const save = useSaveLog();
  const { Fields, deleteLabel, deleteQuestion } = kindOf(log);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useSchemaForm({
    schema: workoutLogSchema,
    defaultValues: log,
    async onSubmit(corrected) {
      await save({
        ...corrected,
        id: log.id,
        title: ACTIVITIES[corrected.activity] ?? corrected.title,
      });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={title}
      onClose={onClose}
      footer={
        isDeleting ? (
          <SheetQuestion
            question={deleteQuestion}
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
      <Fields control={form.control} />
      <Button label={deleteLabel} variant="danger" onPress={() => setIsDeleting(true)} />
    </FormSheet>
  );
}

export function WorkoutHistoryScreen() {
  const browse = useBrowseActions();
  const { logs } = useWorkoutLogs();
  const titleOf = useLogTitle();
  const [openLog, setOpenLog] = useState(null);
  const [lastOpenedId, setLastOpenedId] = useState(null);

  function closeSheet() {
    setLastOpenedId(openLog.id);
    setOpenLog(null);
  }

  return (
    <ListPage
      back
      eyebrow={describeLogCount(logs)}
      title="Your workouts"
      items={useMemo(() => [...logs].reverse(), [logs])}
      renderItem={(log) => (
        <Row
          {...kindOf(log).row}
          title={titleOf(log)}
          detail={describeLog(log)}
          onPress={() => setOpenLog(log)}
        />
      )}
      empty={<EmptyCard icon={Dumbbell} {...trainingCopy.noWorkouts} action={browse.classes} />}
    >
      <AddedWeightsNotice logId={lastOpenedId} />
      {openLog && <EditLogSheet log={openLog} title={titleOf(openLog)} onClose={closeSheet} />}
    </ListPage>
  );
}
