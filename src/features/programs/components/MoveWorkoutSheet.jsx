import { datesToMoveTo } from '@fourte/rules/programs/agenda';
import { Text } from 'react-native';
import { Row } from '@/shared/components/controls/Row';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { text } from '@/shared/theme';
import { formatDay, joinFacts, nameNearDay } from '@/shared/utils/format';
import { describeWhen, titleOfDay } from '../utils/programWords';

/** @param props.entry - One of the agenda's `schedule`. */
export function MoveWorkoutSheet({ entry, agenda, onClose }) {
  const { today, profile } = agenda;
  const dates = datesToMoveTo(entry, agenda, profile);
  const move = useAction(async (date) => {
    await agenda.move(entry, date);
    onClose();
  });
  return (
    <Sheet
      eyebrow={joinFacts(titleOfDay(entry.day), describeWhen(entry.date, today))}
      title="Move it to"
      onClose={onClose}
    >
      <FieldError message={move.failure} />
      {dates.map(({ date, other }) => (
        <Row
          key={date}
          title={nameNearDay(date, today) ?? formatDay(date, 'weekday')}
          detail={other && `${titleOfDay(other.day)} moves to a later day`}
          onPress={() => move.run(date)}
        />
      ))}
      {dates.length === 0 && (
        <Text style={text.secondary}>
          The days around it are taken. If you miss it, it will wait for you.
        </Text>
      )}
    </Sheet>
  );
}
