import { heartRateZones } from '@fourte/rules/workouts/heartRate';
import { useToday } from '@/shared/hooks/useToday';
import { useProfile } from '@/shared/state/useProfile';
import { colors } from '@/shared/theme';

const ZONE_COLORS = [
  colors.textSecondary,
  colors.lilac,
  colors.success,
  colors.warm,
  colors.accent,
];

/** Her heart rate zones, each with its color. There are none until she gives her birth year. */
export function useZones() {
  const zones = heartRateZones(useProfile().profile.birthYear, useToday());
  return zones.map((zone, index) => ({ ...zone, color: ZONE_COLORS[index] }));
}
