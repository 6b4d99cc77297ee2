import { addDays } from '@fourte/rules/basics/days';
import { listOf } from '@fourte/rules/basics/text';
import Luggage from '@lucide/icons/icons/luggage';
import { View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Notice } from '@/shared/components/status/Notice';
import { useAction } from '@/shared/hooks/useAction';
import { useRecords } from '@/shared/state/useRecords';
import { arrange, colors } from '@/shared/theme';
import { formatFarDay } from '@/shared/utils/format';
import { TodayCard } from './TodayCard';

const TITLES = { ill: 'Rest and get well', away: 'Enjoy your time away', resting: 'Taking a rest' };

const describeEnd = ({ to }, today) =>
  to === today ? 'today' : `through ${formatFarDay(to, today, 'weekday')}`;

/** The break that she is on: a card in place of her workout, or a line above it if she trains on. */
export function BreakCard({ current, today, onEdit }) {
  const { items: breaks, save, remove } = useRecords('break');
  const end = useAction(() =>
    Promise.all(
      breaks
        .filter(({ from, to, trainsOn }) => from <= today && today <= to && !trainsOn)
        .map((entry) =>
          entry.from === today ? remove(entry.id) : save({ ...entry, to: addDays(today, -1) }),
        ),
    ),
  );

  if (current.trainsOn) {
    const equipment = listOf(current.equipment ?? []) || 'no equipment';
    return (
      <Notice
        icon={Luggage}
        message={`You’re away ${describeEnd(current, today)}, with ${equipment}.`}
        action={{ label: 'Change', onPress: onEdit }}
      />
    );
  }
  return (
    <TodayCard
      color={colors.lilac}
      eyebrow="On a break"
      title={TITLES[current.reason]}
      detail={`Nothing is planned ${describeEnd(current, today)}. Your workouts wait, and your streak stays.`}
    >
      <FieldError message={end.failure} />
      <View style={arrange.wrap}>
        <Chip label="I’m back" onPress={end.run} />
        <Chip label="Change dates" onPress={onEdit} />
      </View>
    </TodayCard>
  );
}
