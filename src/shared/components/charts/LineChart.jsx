import { daysBetween } from '@fourte/rules/basics/days';
import { Circle, Polyline } from 'react-native-svg';
import { colors } from '../../theme';
import { formatDay } from '../../utils/format';
import { ChartFrame } from './ChartFrame';

// With more points than this the dots would hide the line, so only the latest gets one.
const MAX_DOTS = 24;
// With more than this a bold line would blur into a band.
const MAX_BOLD_POINTS = 150;

function summarize(points, values, unit) {
  const reading = ({ day, value }) => `${value} ${unit} on ${formatDay(day, 'year')}`;
  if (points.length === 1) return reading(points[0]);
  const range = `lowest ${Math.min(...values)} ${unit}, highest ${Math.max(...values)} ${unit}`;
  return `${points.length} entries, from ${reading(points[0])} to ${reading(points.at(-1))}; ${range}`;
}

/**
 * Values over time. It draws nothing without a point.
 *
 * @param {{day: string, value: number}[]} props.points - Oldest first, rounded as she should read them.
 * @param {string} props.label - What is charted, such as "Weight". It opens the text alternative.
 */
export function LineChart({ points, unit, label, color = colors.accent }) {
  if (points.length === 0) return null;
  const values = points.map(({ value }) => value);
  const [firstDay, lastDay] = [points[0].day, points.at(-1).day];
  const span = daysBetween(firstDay, lastDay);
  const shareOf = (day) => (span === 0 ? 0.5 : daysBetween(firstDay, day) / span);

  function drawLine({ x, y }) {
    const spots = points.map(({ day, value }) => [x(shareOf(day)), y(value)]);
    return (
      <>
        {spots.length > 1 && (
          <Polyline
            points={spots.join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={spots.length > MAX_BOLD_POINTS ? 1 : 2}
            strokeLinejoin="round"
          />
        )}
        {spots.slice(spots.length > MAX_DOTS ? -1 : 0).map(([cx, cy], index) => (
          <Circle key={index} cx={cx} cy={cy} r={4} fill={color} />
        ))}
      </>
    );
  }

  return (
    <ChartFrame
      values={values}
      summary={`${label}: ${summarize(points, values, unit)}`}
      captions={[...new Set([firstDay, lastDay])].map((day) => formatDay(day, 'year'))}
    >
      {drawLine}
    </ChartFrame>
  );
}
