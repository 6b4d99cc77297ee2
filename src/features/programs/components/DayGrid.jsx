import Check from '@lucide/icons/icons/check';
import Dot from '@lucide/icons/icons/dot';
import Moon from '@lucide/icons/icons/moon';
import Play from '@lucide/icons/icons/play';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/display/Icon';
import { arrange, colors, highlight, radius, spacing, surfaces, text } from '@/shared/theme';

const MARK_SIZE = 14;

const MARKS = {
  done: { label: 'Done', icon: Check, color: colors.success },
  next: { label: 'Next', icon: Play, color: colors.accent },
  rest: { label: 'Rest', icon: Moon, color: colors.textSecondary },
  later: { label: 'Later', icon: Dot, color: colors.textSecondary },
};

export function DayGrid({ days, onOpen }) {
  return (
    <>
      <View style={styles.grid}>
        {days.map((day) => {
          const { icon, color } = MARKS[day.status];
          return (
            <View key={day.dayIndex} style={styles.place}>
              <Tappable
                label={`Day ${day.dayIndex}, ${day.status}`}
                style={[styles.day, styles[day.status]]}
                onPress={() => onOpen(day)}
              >
                <Text maxFontSizeMultiplier={1.5} style={text.label}>
                  {day.dayIndex}
                </Text>
                <Icon icon={icon} size={MARK_SIZE} color={day.isDone ? colors.success : color} />
              </Tappable>
            </View>
          );
        })}
      </View>
      <View aria-hidden style={styles.legend}>
        {Object.values(MARKS).map(({ label, icon, color }) => (
          <View key={label} style={arrange.row}>
            <Icon icon={icon} size={MARK_SIZE} color={color} />
            <Text style={text.caption}>{label}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  place: { width: '14.28%', padding: 2 },
  day: {
    ...surfaces.card,
    ...arrange.center,
    gap: spacing.xs,
    minHeight: 60,
    borderRadius: radius.md,
  },
  done: highlight(colors.success),
  next: highlight(colors.accent),
  rest: { borderStyle: 'dashed', backgroundColor: colors.clear },
  legend: { ...arrange.wrap, columnGap: spacing.md },
});
