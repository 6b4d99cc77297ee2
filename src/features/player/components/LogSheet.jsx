import { secondsOf } from '@fourte/rules/classes/classLength';
import { logFormSchema } from '@fourte/rules/schemas/workoutDraft';
import { summarizeHeartRate } from '@fourte/rules/workouts/heartRate';
import {
  continuing,
  EXTENTS,
  hasPlayedWhole,
  logFormOf,
  withEdits,
  withExtent,
} from '@fourte/rules/workouts/logForm';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { Text } from 'react-native';
import { LogFields } from '@/features/workouts/components/LogFields';
import { useSaveLog } from '@/features/workouts/hooks/useSaveLog';
import { newId } from '@/lib/newId';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { FieldError } from '@/shared/components/forms/FieldError';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { Notice } from '@/shared/components/status/Notice';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useProgramDayOfLog } from '@/shared/state/useProgramDayOfLog';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { text } from '@/shared/theme';
import { formatSeconds } from '@/shared/utils/format';

const NO_SETS = new Map();

/** The Log sheet's form, filled in from the draft. Every edit goes back to the draft, so closing it loses nothing. */
function useLogForm(draft, sets) {
  const navigation = useNavigation();
  const { logs } = useWorkoutLogs();
  const save = useSaveLog();
  const programDayOf = useProgramDayOfLog();
  const { classId, liveSessionId, day } = draft.current();
  // Rejoining a live class continues its log. Any other log is a new one, so that no tab or device overwrites another's.
  const [rejoined] = useState(
    () => liveSessionId && logs.find((log) => log.liveSessionId === liveSessionId),
  );
  const [logId] = useState(() => rejoined?.id ?? newId());

  function read() {
    const workout = rejoined ? continuing(draft.current(), rejoined) : draft.current();
    return { workout, offered: logFormOf(workout, sets) };
  }
  const [{ workout, offered }, setOpened] = useState(read);

  const form = useSchemaForm({
    schema: logFormSchema,
    defaultValues: offered,
    async onSubmit({ extent, ...log }) {
      // A monitor's first reading may have come since the sheet opened.
      const heart = summarizeHeartRate(read().workout.heart);
      await save({ ...log, ...heart, ...programDayOf(log), id: logId, note: log.note || null });
      navigation.replace('WorkoutRecap', { logId });
      await draft.remove();
    },
  });

  const { watch, reset, getValues } = form;
  useEffect(() => {
    if (getValues('extent') !== offered.extent) reset(offered);
    return watch((edited) => draft.change(withEdits(workout, offered, edited))).unsubscribe;
  }, [watch, reset, getValues, draft, workout, offered]);

  return {
    form,
    workout,
    isRejoined: Boolean(rejoined),
    isSecond: logs.some(
      (log) => classId && log.classId === classId && log.day === day && log.id !== logId,
    ),
    chooseExtent(extent) {
      if (extent === offered.extent) return;
      draft.change(withExtent(draft.current(), extent));
      setOpened(read());
    },
  };
}

function ExtentChoice({ control, workout, onChange }) {
  const { field, fieldState } = useController({ control, name: 'extent' });
  const [played, length] = [workout.playedSec, secondsOf(workout.parts)].map(formatSeconds);
  return (
    <>
      <Text style={text.secondary}>{`You played ${played} of ${length}. What should we log?`}</Text>
      <ChipChoice label="What to log" options={EXTENTS} value={field.value} onChange={onChange} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

/** @param [props.sets] - From `setsOf`. A live class has none. */
export function LogSheet({ draft, sets = NO_SETS, onClose }) {
  const { form, workout, isRejoined, isSecond, chooseExtent } = useLogForm(draft, sets);
  return (
    <Sheet
      eyebrow={workout.title}
      title="How did it feel?"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save workout" />}
    >
      {isRejoined && <Notice message="This adds to the workout that you logged for this class." />}
      {isSecond && (
        <Notice message="You’ve already logged this class on this day. Saving adds a second workout." />
      )}
      {!hasPlayedWhole(workout) && (
        <ExtentChoice control={form.control} workout={workout} onChange={chooseExtent} />
      )}
      <LogFields withAdvice control={form.control} />
    </Sheet>
  );
}
