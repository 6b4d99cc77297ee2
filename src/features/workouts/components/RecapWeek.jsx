import { mondayOf } from '@fourte/rules/basics/days';
import { WEEKLY_TARGET_MINUTES, weeklyMinutes } from '@fourte/rules/workouts/activity';
import { Text } from 'react-native';
import { Card } from '@/shared/components/layout/Card';
import { ProgressBar } from '@/shared/components/status/ProgressBar';
import { useToday } from '@/shared/hooks/useToday';
import { colors, text } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';

/** The week that a workout on `day` counts toward, which is an earlier one if she resumed it late. */
export function RecapWeek({ day, logs }) {
  const today = useToday();
  const minutes = weeklyMinutes(logs, day);
  const week = mondayOf(day) === mondayOf(today) ? 'this week' : 'that week';
  return (
    <Card>
      {day !== today && (
        <Text style={text.body}>
          {`This counts on ${formatDay(day, 'weekday')}, when you started it.`}
        </Text>
      )}
      <Text style={text.secondary}>
        <Text style={text.figure}>{minutes}</Text> of {WEEKLY_TARGET_MINUTES} minutes {week}
      </Text>
      <ProgressBar
        label={`Minutes ${week}`}
        share={minutes / WEEKLY_TARGET_MINUTES}
        color={colors.success}
      />
    </Card>
  );
}
