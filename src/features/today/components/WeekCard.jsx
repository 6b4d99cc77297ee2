import { weekdayOf, WEEKDAYS, weekOf } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import { countOf } from '@fourte/rules/basics/text';
import { isDayOff } from '@fourte/rules/programs/breaks';
import {
  logsOfWeek,
  WEEKLY_TARGET_MINUTES,
  weeklyMinutes,
  weekStreak,
} from '@fourte/rules/workouts/activity';
import Check from '@lucide/icons/icons/check';
import Flame from '@lucide/icons/icons/flame';
import Footprints from '@lucide/icons/icons/footprints';
import Pause from '@lucide/icons/icons/pause';
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Disc } from '@/shared/components/display/Disc';
import { Icon } from '@/shared/components/display/Icon';
import { Card } from '@/shared/components/layout/Card';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange, colorOfWorkout, colors, highlight, radius, spacing, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';

/**
 * Filled in its workout's color once she has trained, and outlined where a workout is planned.
 * An outside activity gets no check, since it isn't one of the days counted above.
 */
function WeekdayMark({ date, logs, planned, isOff, isToday }) {
  const name = WEEKDAYS[weekdayOf(date)];
  const minutes = sumOf(logs, (log) => log.minutes);
  const hasTrained = logs.some(({ activity }) => !activity);
  const shown = hasTrained ? logs.find(({ dayIndex }) => dayIndex) : planned?.day;
  const color = colorOfWorkout(shown?.dayIndex);
  return (
    <View
      accessible
      role="img"
      aria-label={joinFacts(
        name,
        minutes > 0 && `${minutes} minutes${hasTrained ? '' : ' of other activity'}`,
        planned && 'workout planned',
        isOff && 'on a break',
      )}
      style={styles.weekday}
    >
      <View
        style={[
          styles.mark,
          (planned || hasTrained) && { borderColor: color },
          hasTrained && { backgroundColor: color },
        ]}
      >
        {hasTrained && <Icon icon={Check} size={16} strokeWidth={3} color={colors.onColor} />}
        {!hasTrained && minutes > 0 && <Icon icon={Footprints} size={16} color={colors.success} />}
        {minutes === 0 && isOff && <Icon icon={Pause} size={14} color={colors.textSecondary} />}
      </View>
      <Text style={isToday ? text.captionStrong : text.caption}>{name[0]}</Text>
      {isToday && <View style={styles.todayDot} />}
    </View>
  );
}

function describeDays({ week: { daysDone, plannedDays }, schedule }) {
  if (plannedDays === 0 || daysDone > plannedDays) return countOf(daysDone, 'day');
  return `${daysDone} of ${countOf(plannedDays, schedule.length > 0 ? 'planned day' : 'day')}`;
}

function WeekComplete({ plannedDays }) {
  const days = ['your planned day', 'both of your planned days'][plannedDays - 1];
  return (
    <View style={styles.complete}>
      <Disc icon={Check} color={colors.success} />
      <View style={arrange.fill}>
        <Text style={text.heading}>Week complete</Text>
        <Text style={text.secondary}>You did {days ?? `all ${plannedDays} planned days`}.</Text>
      </View>
    </View>
  );
}

export function WeekCard({ agenda, onOpenSheet }) {
  const {
    schedule,
    extra,
    week,
    today,
    profile: { breaks },
  } = agenda;
  const { logs } = useWorkoutLogs();
  const weekLogs = useMemo(() => logsOfWeek(logs, today), [logs, today]);
  const streak = useMemo(() => weekStreak(logs, today, breaks), [logs, today, breaks]);

  return (
    <Card style={week.isComplete && highlight(colors.success)}>
      {week.isComplete && <WeekComplete plannedDays={week.plannedDays} />}
      <View style={arrange.spread}>
        <Text style={text.secondary}>
          <Text style={text.figure}>{weeklyMinutes(weekLogs, today)}</Text> /{' '}
          {WEEKLY_TARGET_MINUTES} min
        </Text>
        <View style={styles.streak}>
          {streak > 0 && (
            <View style={styles.flame}>
              <Icon icon={Flame} size={16} color={colors.warm} />
              <Text style={text.label}>{streak}-week streak</Text>
            </View>
          )}
          {week.plannedDays + week.daysDone > 0 && (
            <Text style={text.caption}>{describeDays(agenda)}</Text>
          )}
        </View>
      </View>
      <View style={styles.week}>
        {weekOf(today).map((date) => (
          <WeekdayMark
            key={date}
            date={date}
            isToday={date === today}
            isOff={isDayOff(breaks, date)}
            logs={weekLogs.filter(({ day }) => day === date)}
            planned={[...schedule, extra].find((entry) => entry?.date === date)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <Chip label="Log activity" onPress={() => onOpenSheet('activity')} />
        <Chip label="Take a break" onPress={() => onOpenSheet('break')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  complete: { ...arrange.row, gap: spacing.md },
  actions: { ...arrange.wrap, marginTop: spacing.xs },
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
