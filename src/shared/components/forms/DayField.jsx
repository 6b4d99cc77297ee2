import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { arrange, colors, sizes, spacing, surfaces, text } from '../../theme';
import { formatDay, formatFarDay, nameNearDay } from '../../utils/format';
import { Tappable } from '../controls/Tappable';
import { MonthCalendar } from './MonthCalendar';

function describeDay(day, today) {
  const nearDay = nameNearDay(day, today);
  return nearDay ? `${nearDay}, ${formatDay(day)}` : formatFarDay(day, today, 'weekday');
}

/** A labelled day that opens a calendar in place. All days are 'YYYY-MM-DD'; both limits are optional. */
export function DayField({ label, value, onChange, earliest, latest }) {
  const [isOpen, setIsOpen] = useState(false);
  const description = describeDay(value, useToday());

  function toggle() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function choose(day) {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <View style={arrange.stack}>
      <View style={arrange.tight}>
        <Text style={text.label}>{label}</Text>
        <Tappable
          label={`${label}: ${description}`}
          aria-expanded={isOpen}
          onPress={toggle}
          style={styles.field}
        >
          <Text style={styles.value}>{description}</Text>
          <CalendarDays size={sizes.icon} color={isOpen ? colors.accent : colors.textSecondary} />
        </Tappable>
      </View>
      {isOpen && (
        <MonthCalendar
          label={label}
          value={value}
          earliest={earliest}
          latest={latest}
          onChange={choose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...surfaces.field,
    ...arrange.row,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowGap,
  },
  value: { ...text.body, ...arrange.fill },
});
