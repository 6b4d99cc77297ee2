import { localDay } from '@fourte/rules/basics/days';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { FormField } from '@/shared/components/forms/FormField';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { Notice } from '@/shared/components/status/Notice';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { calendarCopy } from '@/shared/copy/calendar';
import { text } from '@/shared/theme';
import { dotted } from '@/shared/utils/format';
import { useClassPlan } from '../hooks/useClassPlan';

function PlanFields({ control }) {
  return (
    <>
      <FormDayField control={control} name="day" label="Day" earliest={localDay(Date.now())} />
      <FormField
        control={control}
        name="time"
        label="Time"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
      />
    </>
  );
}

export function PlanClassSheet({ lesson, onClose }) {
  const { form, outcome } = useClassPlan(lesson, onClose);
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
      <Text style={text.secondary}>{dotted(lesson.title, `${lesson.durationMin} min`)}</Text>
      {added ? (
        <Notice tone="success" icon={CalendarCheck} message={added} />
      ) : (
        <PlanFields control={form.control} />
      )}
      {outcome === 'denied' && <PermissionHint message={calendarCopy.denied} />}
      <FieldError message={form.failure} />
    </Sheet>
  );
}
