import { addDays } from '@fourte/rules/basics/days';
import { BREAK_REASONS } from '@fourte/rules/programs/breaks';
import { breakSchema } from '@fourte/rules/schemas/schedule';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Text } from 'react-native';
import { newId } from '@/lib/newId';
import { Button } from '@/shared/components/controls/Button';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { Row } from '@/shared/components/controls/Row';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { FormSheet } from '@/shared/components/forms/FormSheet';
import { Section } from '@/shared/components/layout/Section';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useToday } from '@/shared/hooks/useToday';
import { useRecords } from '@/shared/state/useRecords';
import { text } from '@/shared/theme';
import { formatFarDay } from '@/shared/utils/format';
import { EquipmentChips } from './EquipmentChips';

const USUAL_BREAK_DAYS = 7;
const BREAKS_LISTED = 5;

const WHAT_HAPPENS = {
  ill: 'Your workouts wait and your streak stays. No weight goes up in your first week back.',
  away: 'Your streak stays. Your workouts wait, unless you’d like to keep training.',
  resting: 'Your workouts wait and your streak stays.',
};

function BreakFields({ control }) {
  const { field: reason } = useController({ control, name: 'reason' });
  const { field: trainsOn } = useController({ control, name: 'trainsOn' });
  const { field: equipment } = useController({ control, name: 'equipment' });
  const isAway = reason.value === 'away';
  return (
    <>
      <ChipChoice
        label="Reason"
        options={BREAK_REASONS}
        value={reason.value}
        onChange={reason.onChange}
      />
      <Text style={text.secondary}>{WHAT_HAPPENS[reason.value]} Past days count too.</Text>
      <FormDayField control={control} name="from" label="First day" />
      <FormDayField control={control} name="to" label="Last day" />
      {isAway && (
        <OptionRow
          role="checkbox"
          title="Keep training"
          detail="Workouts use what you have with you"
          selected={trainsOn.value}
          onPress={() => trainsOn.onChange(!trainsOn.value)}
        />
      )}
      {isAway && trainsOn.value && (
        <EquipmentChips value={equipment.value} onChange={equipment.onChange} />
      )}
    </>
  );
}

function BreakList({ breaks, today, onEdit }) {
  const latest = [...breaks].sort((a, b) => (a.from < b.from ? 1 : -1)).slice(0, BREAKS_LISTED);
  const format = (day) => formatFarDay(day, today, 'short');
  return (
    <Section title="Your breaks">
      {latest.map((entry) => (
        <Row
          key={entry.id}
          title={BREAK_REASONS[entry.reason]}
          detail={[...new Set([entry.from, entry.to])].map(format).join(' to ')}
          onPress={() => onEdit(entry)}
        />
      ))}
    </Section>
  );
}

/** Adds a break, past or coming, or changes the one that is `edited`. */
export function BreakSheet({ edited, onClose }) {
  const { items: breaks, save, remove } = useRecords('break');
  const today = useToday();
  const [newBreakId] = useState(newId);
  const [editedId, setEditedId] = useState(edited?.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const valuesOf = (entry) => ({
    reason: entry?.reason ?? 'ill',
    from: entry?.from ?? today,
    to: entry?.to ?? addDays(today, USUAL_BREAK_DAYS - 1),
    trainsOn: entry?.trainsOn ?? false,
    equipment: entry?.equipment ?? [],
  });
  const form = useSchemaForm({
    schema: breakSchema,
    defaultValues: valuesOf(edited),
    async onSubmit(values) {
      await save({ ...values, id: editedId ?? newBreakId });
      onClose();
    },
  });
  const { isDirty } = form.formState;

  function edit(entry) {
    setEditedId(entry.id);
    form.reset(valuesOf(entry));
  }

  if (isRemoving) {
    return (
      <ConfirmSheet
        destructive
        title="Remove this break?"
        message="A week in it without a workout will end your streak."
        confirmLabel="Remove"
        onConfirm={() => remove(editedId).then(onClose)}
        onClose={() => setIsRemoving(false)}
      />
    );
  }
  return (
    <FormSheet
      form={form}
      title={editedId ? 'Your break' : 'Take a break'}
      onClose={onClose}
      submitLabel="Save break"
    >
      <BreakFields control={form.control} />
      {editedId && (
        <Button variant="danger" label="Remove this break" onPress={() => setIsRemoving(true)} />
      )}
      {!editedId && !isDirty && breaks.length > 0 && (
        <BreakList breaks={breaks} today={today} onEdit={edit} />
      )}
    </FormSheet>
  );
}
