import { daysBetween, localDay } from '@fourte/rules/days';
import { Text } from 'react-native';
import { useToday } from '../hooks/useToday';
import { text } from '../theme';
import { formatDay, formatTime } from '../utils/format';

const RECENT_DAYS = ['Today', 'Yesterday'];

/** When something was written: "Yesterday, 6:30 PM". If `brief`, today's time or another day's name. */
export function Timestamp({ instant, brief, style }) {
  const today = useToday();
  const day = localDay(instant);
  const dayName =
    RECENT_DAYS[daysBetween(day, today)] ??
    formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'year');
  const time = formatTime(instant);
  const briefly = day === today ? time : dayName;
  return <Text style={[text.caption, style]}>{brief ? briefly : `${dayName}, ${time}`}</Text>;
}
