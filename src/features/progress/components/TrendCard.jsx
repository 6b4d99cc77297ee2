import { roundTo } from '@fourte/rules/basics/numbers';
import { LineChart } from '@/shared/components/charts/LineChart';
import { colors } from '@/shared/theme';
import { ChartCard } from './ChartCard';

const LINE_COLORS = { weightKg: colors.lilac, waistCm: colors.warm, hipCm: colors.success };

// Plain words and no color: neither direction is the right one for everybody.
function describeChange(points, unit) {
  if (points.length === 1) return 'Your starting point';
  const change = roundTo(points.at(-1).value - points[0].value, 2);
  if (change === 0) return 'No change overall';
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} ${unit} overall`;
}

export function TrendCard({ trend: { field, label, unit, points } }) {
  return (
    <ChartCard
      title={label}
      figure={points.at(-1).value}
      unit={unit}
      note={describeChange(points, unit)}
    >
      <LineChart points={points} unit={unit} label={label} color={LINE_COLORS[field]} />
    </ChartCard>
  );
}
