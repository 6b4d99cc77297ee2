import { addDays } from '@fourte/rules/basics/days';
import { useState } from 'react';
import { DownloadWeekButton } from '@/features/downloads/components/DownloadWeekButton';
import { Button } from '@/shared/components/controls/Button';
import { Columns } from '@/shared/components/layout/Columns';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { nameOf } from '../utils/programWords';

export function EnrollmentActions({ enrollment, days, agenda }) {
  const [isLeaving, setIsLeaving] = useState(false);
  const weekAhead = days.filter(({ isDone, date }) => !isDone && date < addDays(agenda.today, 7));
  const classIds = [...new Set(weekAhead.flatMap(({ lessons }) => lessons.map(({ id }) => id)))];
  const leaveButton = (
    <Button label="Leave this program" variant="danger" onPress={() => setIsLeaving(true)} />
  );
  return (
    <>
      {classIds.length > 0 ? (
        <Columns first={<DownloadWeekButton classIds={classIds} />} second={leaveButton} />
      ) : (
        <Columns first={leaveButton} />
      )}
      {isLeaving && (
        <ConfirmSheet
          destructive
          title={`Leave ${nameOf(enrollment.program)}?`}
          message="Your workouts and weights stay in your history. If you come back, you’ll start from day 1."
          confirmLabel="Leave"
          onConfirm={() => agenda.leave(enrollment)}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
