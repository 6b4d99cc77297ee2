import { localDay, MINUTE_MS } from '@fourte/rules/basics/days';
import { nextTrainingHour } from '@fourte/rules/basics/timeOfDay';
import { plannedClassSchema } from '@fourte/rules/schemas/calendarEvent';
import { useState } from 'react';
import { addToCalendar } from '@/services/device/calendar';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { classPath } from '@/shared/state/useCatalog';
import { formatTime } from '@/shared/utils/format';

/** The form that puts a class in her calendar. `outcome` is what `addToCalendar` last answered. */
export function useClassPlan(lesson, onDone) {
  const [openedAt] = useState(Date.now);
  const [outcome, setOutcome] = useState(null);
  const proposed = nextTrainingHour(openedAt);

  const form = useSchemaForm({
    schema: plannedClassSchema(openedAt),
    defaultValues: { day: localDay(proposed), time: formatTime(proposed) },
    async onSubmit({ start }) {
      const answer = await addToCalendar({
        title: `Fourte: ${lesson.title}`,
        notes: lesson.description,
        start,
        end: new Date(start.getTime() + lesson.durationMin * MINUTE_MS),
        path: `app${classPath(lesson.id)}`,
      });
      setOutcome(answer);
      if (answer === 'done') onDone();
    },
  });

  return { form, outcome };
}
