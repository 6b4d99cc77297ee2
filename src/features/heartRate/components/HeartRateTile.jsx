import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { arrange, colors, sizes, spacing, surfaces, text } from '@/shared/theme';
import { useHeartRate } from '../hooks/useHeartRate';
import { LinkMonitorSheet } from './LinkMonitorSheet';

function RatePill({ bpm, zone }) {
  const spoken = ['Heart rate', bpm ?? 'no signal', zone?.name].filter(Boolean).join(', ');
  const color = bpm ? (zone?.color ?? colors.accent) : colors.textSecondary;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.pill}>
      <Heart size={sizes.icon} color={color} />
      <View style={arrange.center}>
        <Text style={styles.rate}>{bpm ?? '—'}</Text>
        {zone && <Text style={[styles.zone, { color }]}>{zone.name}</Text>}
      </View>
    </View>
  );
}

/**
 * Her live rate and zone, or nothing without a linked monitor.
 *
 * @param [props.initialTally] - The last tally of a workout that she is resuming.
 * @param [props.onTally] - Gets the workout's tally after each reading; see `summarizeHeartRate`.
 */
export function HeartRateTile({ initialTally, onTally = () => {} }) {
  const { hasMonitor, waitingMonitor, bpm, zone } = useHeartRate({ initialTally, onTally });
  const [linking, setLinking] = useState(null);
  if (!hasMonitor) return null;
  return (
    <>
      {waitingMonitor && !bpm ? (
        <Chip
          icon={Heart}
          label="Connect"
          spokenLabel="Connect your heart rate monitor"
          onPress={() => setLinking(waitingMonitor)}
        />
      ) : (
        <RatePill bpm={bpm} zone={zone} />
      )}
      {linking && <LinkMonitorSheet monitor={linking} onClose={() => setLinking(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...surfaces.pill,
    ...arrange.row,
    minHeight: sizes.target,
    paddingLeft: sizes.rowGap,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  rate: { ...text.heading, fontVariant: ['tabular-nums'] },
  zone: { ...text.captionStrong, marginTop: -spacing.xs },
});
