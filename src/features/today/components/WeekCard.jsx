import { weekdayOf, WEEKDAYS, weekOf } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import {
  logsOfWeek,
  WEEKLY_TARGET_MINUTES,
  weeklyMinutes,
  weekStreak,
} from '@fourte/rules/workouts/activity';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Card } from '@/shared/components/layout/Card';
import { useProfile } from '@/shared/state/useProfile';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange, colorOfWorkout, colors, radius, spacing, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';

/** Filled in its workout's color once she has trained, and outlined where a workout is planned. */
function WeekdayMark({ date, logs, planned, isToday }) {
  const name = WEEKDAYS[weekdayOf(date)];
  const minutes = sumOf(logs, (log) => log.minutes);
  const shown = minutes > 0 ? logs.find(({ dayIndex }) => dayIndex) : planned?.day;
  const color = colorOfWorkout(shown?.dayIndex);
  return (
    <View
      accessible
      role="img"
      aria-label={joinFacts(
        name,
        minutes > 0 && `${minutes} minutes`,
        planned && 'workout planned',
      )}
      style={styles.weekday}
    >
      <View
        style={[
          styles.mark,
          (planned || minutes > 0) && { borderColor: color },
          minutes > 0 && { backgroundColor: color },
        ]}
      >
        {minutes > 0 && <Check size={16} strokeWidth={3} color={colors.onColor} />}
      </View>
      <Text style={isToday ? text.captionStrong : text.caption}>{name[0]}</Text>
      {isToday && <View style={styles.todayDot} />}
    </View>
  );
}

export function WeekCard({ agenda: { schedule, extra, today } }) {
  const { logs } = useWorkoutLogs();
  const { daysPerWeek } = useProfile().profile;
  const weekLogs = useMemo(() => logsOfWeek(logs, today), [logs, today]);
  const streak = useMemo(() => weekStreak(logs, today), [logs, today]);
  const daysTrained = new Set(weekLogs.map(({ day }) => day)).size;

  return (
    <Card>
      <View style={arrange.spread}>
        <Text style={text.secondary}>
          <Text style={text.figure}>{weeklyMinutes(weekLogs, today)}</Text> /{' '}
          {WEEKLY_TARGET_MINUTES} min
        </Text>
        <View style={styles.streak}>
          {streak > 0 && (
            <View style={styles.flame}>
              <Flame size={16} color={colors.warm} />
              <Text style={text.label}>{streak}-week streak</Text>
            </View>
          )}
          <Text style={text.caption}>
            {daysTrained > daysPerWeek ? daysTrained : `${daysTrained} of ${daysPerWeek}`} days
          </Text>
        </View>
      </View>
      <View style={styles.week}>
        {weekOf(today).map((date) => (
          <WeekdayMark
            key={date}
            date={date}
            isToday={date === today}
            logs={weekLogs.filter(({ day }) => day === date)}
            planned={[...schedule, extra].find((entry) => entry?.date === date)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  streak: { alignItems: 'flex-end' },
  flame: { ...arrange.row, gap: spacing.xs },
  week: { flexDirection: 'row', gap: spacing.sm },
  weekday: { ...arrange.fill, ...arrange.tight, alignItems: 'center' },
  mark: {
    ...arrange.center,
    alignSelf: 'stretch',
    height: 36,
    borderWidth: 2,
    borderColor: colors.raised,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  todayDot: {
    position: 'absolute',
    bottom: -6,
    width: 4,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
