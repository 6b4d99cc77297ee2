import { localDay, MINUTE_MS } from '@fourte/rules/basics/days';
import { localTime, nextTrainingHour } from '@fourte/rules/basics/timeOfDay';
import { calendarEventSchema } from '@fourte/rules/schemas/calendarEvent';
import CalendarCheck from '@lucide/icons/icons/calendar-check';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Text } from 'react-native';
import { addToCalendar } from '@/services/device/calendar';
import { Button } from '@/shared/components/controls/Button';
import { PickerField } from '@/shared/components/forms/DayField';
import { FieldError } from '@/shared/components/forms/FieldError';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { Notice } from '@/shared/components/status/Notice';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { calendarCopy } from '@/shared/copy/calendar';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { classPath } from '@/shared/state/useCatalog';
import { text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';

function DayAndTimeFields({ control }) {
  const time = useController({ control, name: 'time' });
  return (
    <>
      <FormDayField control={control} name="day" label="Day" earliest={localDay(Date.now())} />
      <PickerField
        mode="time"
        label="Time"
        value={time.field.value}
        onChange={time.field.onChange}
        error={time.fieldState.error?.message}
      />
    </>
  );
}

/** The form that puts a class in her calendar. `outcome` is what `addToCalendar` last answered. */
function useCalendarEventForm(lesson, onDone) {
  const [openedAt] = useState(Date.now);
  const [outcome, setOutcome] = useState(null);
  const proposed = nextTrainingHour(openedAt);

  const form = useSchemaForm({
    schema: calendarEventSchema(openedAt),
    defaultValues: { day: localDay(proposed), time: localTime(proposed) },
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

function CalendarEventSheet({ lesson, onClose }) {
  const { form, outcome } = useCalendarEventForm(lesson, onClose);
  const added = calendarCopy.added[outcome];
  const footer = added ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button label="Add" busy={form.busy} onPress={form.submit} />
  );
  return (
    <Sheet
      title="When will you train?"
      hasChanges={form.formState.isDirty && !added}
      footer={footer}
      onClose={onClose}
    >
      <Text style={text.secondary}>{joinFacts(lesson.title, `${lesson.durationMin} min`)}</Text>
      {added ? (
        <Notice tone="success" icon={CalendarCheck} message={added} />
      ) : (
        <DayAndTimeFields control={form.control} />
      )}
      {outcome === 'denied' && <PermissionHint message={calendarCopy.denied} />}
      <FieldError message={form.failure} />
    </Sheet>
  );
}

export function AddToCalendarButton({ lesson }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Add to calendar"
        icon={CalendarPlus}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CalendarEventSheet lesson={lesson} onClose={() => setIsOpen(false)} />}
    </>
  );
}
