import { localDay } from '@fourte/rules/basics/days';
import { localMoment, localTime } from '@fourte/rules/basics/timeOfDay';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Clock from '@lucide/icons/icons/clock';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, Text } from 'react-native';
import { arrange, colors, sizes, spacing, surfaces, text } from '../../theme';
import { formatFarDay, formatTime } from '../../utils/format';
import { Tappable } from '../controls/Tappable';
import { Icon } from '../display/Icon';

const MODES = {
  date: {
    icon: CalendarDays,
    display: 'inline',
    toMoment: (day) => localMoment(day, '12:00'),
    toValue: localDay,
    describe: (moment) => formatFarDay(localDay(moment), localDay(Date.now()), 'weekday'),
  },
  time: {
    icon: Clock,
    display: 'spinner',
    toMoment: (time) => localMoment(localDay(Date.now()), time),
    toValue: localTime,
    describe: formatTime,
  },
};

function nearest(day, earliest, latest) {
  if (day < earliest) return earliest;
  return day > latest ? latest : day;
}

/** The phone's own picker for a day ('YYYY-MM-DD') or a time ('HH:MM'): a dialog on Android, in place on iOS. */
export function SystemPicker({ mode, label, value, onChange, earliest, latest }) {
  const { icon, display, toMoment, toValue, describe } = MODES[mode];
  const [isOpen, setIsOpen] = useState(false);
  const description = value ? describe(toMoment(value)) : `Choose a ${mode}`;
  const nearestToNow = nearest(toValue(Date.now()), earliest, latest);
  const picker = {
    mode,
    value: toMoment(value || nearestToNow),
    minimumDate: earliest ? localMoment(earliest, '00:00') : undefined,
    maximumDate: latest ? localMoment(latest, '23:59') : undefined,
    onValueChange: (event, moment) => onChange(toValue(moment)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS opens with a day already marked, and reports no tap on that one.
    if (!value) onChange(nearestToNow);
    setIsOpen(!isOpen);
  }

  return (
    <>
      <Tappable label={`${label}: ${description}`} onPress={open} style={styles.field}>
        <Text style={styles.value}>{description}</Text>
        <Icon icon={icon} color={isOpen ? colors.accent : colors.textSecondary} />
      </Tappable>
      {isOpen && (
        <DateTimePicker
          {...picker}
          display={display}
          themeVariant="dark"
          accentColor={colors.accent}
        />
      )}
    </>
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
