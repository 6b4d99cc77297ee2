import { addDays, weekdayOf, WEEKDAYS } from '@fourte/rules/basics/days';
import { daysOfMonth } from '@fourte/rules/basics/months';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { arrange, colors, radius, sizes, text } from '../../theme';
import { formatDay } from '../../utils/format';
import { PeriodPager } from '../controls/PeriodPager';
import { Tappable } from '../controls/Tappable';

const MONTH_TITLE = { month: 'long', year: 'numeric', timeZone: 'UTC' };

/** A month at a time, opening on `value`'s. Days before `earliest` or after `latest` can't be chosen. */
export function MonthCalendar({ label, value, earliest, latest, onChange }) {
  const [dayInView, setDayInView] = useState(value);
  const days = daysOfMonth(dayInView);
  const [dayBefore, dayAfter] = [addDays(days[0], -1), addDays(days.at(-1), 1)];
  const isTooEarly = (day) => Boolean(earliest) && day < earliest;
  const isTooLate = (day) => Boolean(latest) && day > latest;

  return (
    <View style={arrange.stack}>
      <PeriodPager
        title={new Date(dayInView).toLocaleDateString('en-US', MONTH_TITLE)}
        period="month"
        hasEarlier={!isTooEarly(dayBefore)}
        hasLater={!isTooLate(dayAfter)}
        onStep={(step) => setDayInView(step < 0 ? dayBefore : dayAfter)}
      />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {Object.values(WEEKDAYS).map((name) => (
          <Text key={name} aria-hidden style={styles.weekday}>
            {name[0]}
          </Text>
        ))}
        {days.slice(1, weekdayOf(days[0])).map((day) => (
          <View key={day} style={styles.cell} />
        ))}
        {days.map((day, index) => (
          <Tappable
            key={day}
            role="radio"
            label={formatDay(day, 'weekday')}
            checked={day === value}
            disabled={isTooEarly(day) || isTooLate(day)}
            onPress={() => onChange(day)}
            style={[styles.cell, day === value && styles.chosen]}
          >
            <Text style={[text.label, day === value && styles.chosenNumber]}>{index + 1}</Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

// Just under a seventh, so that rounding never wraps Sunday onto the next row.
const width = '14.28%';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { ...text.caption, width, textAlign: 'center' },
  cell: { ...arrange.center, width, minHeight: sizes.target, borderRadius: radius.md },
  chosen: { backgroundColor: colors.accent },
  chosenNumber: { color: colors.onColor },
});
