import { isPregnant } from '@fourte/rules/profile/lifeStage';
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

/** Her heart rate zones, each with its color. There are none in pregnancy, or until she gives her birth year. */
export function useZones() {
  const { profile } = useProfile();
  const today = useToday();
  const zones = isPregnant(profile) ? [] : heartRateZones(profile.birthYear, today);
  return zones.map((zone, index) => ({ ...zone, color: ZONE_COLORS[index] }));
}
