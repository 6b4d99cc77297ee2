import { minutesByWeek, WEEKLY_TARGET_MINUTES as TARGET } from '@fourte/rules/workouts/activity';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { ChartFrame } from '@/shared/components/charts/ChartFrame';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useToday } from '@/shared/hooks/useToday';
import { colors, spacing, text } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';
import { ChartCard } from './ChartCard';

// As many as leave room for a three-digit figure over each bar.
const WEEKS_SHOWN = { narrow: 8, wide: 12 };
const DIGIT_WIDTH = 8;
const BAR_SHARE = 0.6;
const EMPTY_BAR_HEIGHT = 4;
const ROOM_FOR_FIGURE = 1.05;

function barColor(minutes) {
  if (minutes === 0) return colors.border;
  return minutes >= TARGET ? colors.success : colors.accent;
}

/** A bar's minutes, on a patch of the card's color so that no line strikes them out. */
function Figure({ minutes, middle, bottom }) {
  const { lineHeight } = text.tab;
  const width = String(minutes).length * DIGIT_WIDTH;
  return (
    <>
      <Rect
        x={middle - width / 2}
        y={bottom - lineHeight}
        width={width}
        height={lineHeight}
        fill={colors.surface}
      />
      <SvgText
        x={middle}
        y={bottom - spacing.xs}
        textAnchor="middle"
        fill={colors.text}
        fontFamily={text.tab.fontFamily}
        fontSize={text.tab.fontSize}
      >
        {minutes}
      </SvgText>
    </>
  );
}

function Bars({ weeks, x, y }) {
  const width = x(BAR_SHARE / weeks.length) - x(0);
  return weeks.map(({ monday, minutes }, index) => {
    const height = Math.max(y(0) - y(minutes), EMPTY_BAR_HEIGHT);
    const middle = x((index + 0.5) / weeks.length);
    return (
      <G key={monday}>
        <Rect
          x={middle - width / 2}
          y={y(0) - height}
          width={width}
          height={height}
          rx={3}
          fill={barColor(minutes)}
        />
        {minutes > 0 && <Figure minutes={minutes} middle={middle} bottom={y(0) - height} />}
      </G>
    );
  });
}

export function WeeklyMinutesCard({ logs }) {
  const { isDesktop } = useFormFactor();
  const weeks = minutesByWeek(logs, useToday(), WEEKS_SHOWN[isDesktop ? 'wide' : 'narrow']);
  const minutes = weeks.map((week) => week.minutes);
  const since = formatDay(weeks[0].monday);

  return (
    <ChartCard
      title="Weekly minutes"
      figure={minutes.at(-1)}
      unit="min this week"
      note={`Target ${TARGET} min`}
    >
      <ChartFrame
        values={[0, TARGET, Math.max(...minutes) * ROOM_FOR_FIGURE]}
        summary={`Weekly minutes from ${since} to this week, against a target of ${TARGET}: ${minutes.join(', ')}`}
        captions={[since, 'This week']}
      >
        {({ x, y }) => (
          <>
            <Line
              x1={0}
              x2="100%"
              y1={y(TARGET)}
              y2={y(TARGET)}
              stroke={colors.success}
              strokeDasharray="4 4"
            />
            <Bars weeks={weeks} x={x} y={y} />
          </>
        )}
      </ChartFrame>
    </ChartCard>
  );
}
