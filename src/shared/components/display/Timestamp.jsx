import { localDay } from '@fourte/rules/basics/days';
import { Text } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { text } from '../../theme';
import { formatFarDay, formatTime, nameNearDay } from '../../utils/format';

/** When something was written: "Yesterday, 6:30 PM". If `brief`, today's time or another day's name. */
export function Timestamp({ instant, brief, style }) {
  const today = useToday();
  const day = localDay(instant);
  const dayName = nameNearDay(day, today) ?? formatFarDay(day, today, 'short');
  const time = formatTime(instant);
  const briefly = day === today ? time : dayName;
  return <Text style={[text.caption, style]}>{brief ? briefly : `${dayName}, ${time}`}</Text>;
}
