import { isPossibleRate, SIGNAL_TIMEOUT_MS, zoneAt } from '@fourte/rules/workouts/heartRate';
import Heart from '@lucide/icons/icons/heart';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { keepListening } from '@/services/heartRate/heartRateSource';
import { Chip } from '@/shared/components/controls/Chip';
import { Icon } from '@/shared/components/display/Icon';
import { arrange, colors, sizes, spacing, surfaces, text } from '@/shared/theme';
import { useMonitors } from '../hooks/useMonitors';
import { useZones } from '../hooks/useZones';

function RatePill({ bpm, zone }) {
  const spoken = ['Heart rate', bpm ?? 'no signal', zone?.name].filter(Boolean).join(', ');
  const color = bpm ? (zone?.color ?? colors.accent) : colors.textSecondary;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.pill}>
      <Icon icon={Heart} color={color} />
      <View style={arrange.center}>
        <Text style={styles.rate}>{bpm ?? '—'}</Text>
        {zone && <Text style={[styles.zone, { color }]}>{zone.name}</Text>}
      </View>
    </View>
  );
}

/** Stays connected to a monitor, and returns it if that takes a tap from her. */
function useConnection(monitor, onReading) {
  const { source, record, id } = monitor;
  const [stuckAt, setStuckAt] = useState(null);
  // Kept as the time of the link, so that linking again clears it.
  const markStuck = useEffectEvent(() => setStuckAt(record.linkedAt));
  const hear = useEffectEvent((reading) => {
    setStuckAt(null);
    onReading(reading);
  });

  useEffect(() => {
    if (!source || !id) return undefined;
    const listening = new AbortController();
    keepListening(source, id, {
      signal: listening.signal,
      onReading: (reading) => hear(reading),
      onNeedsHer: () => markStuck(),
    });
    return () => listening.abort();
  }, [source, id]);

  return source && record && (!id || stuckAt === record.linkedAt) ? monitor : null;
}

/** The rate from whichever linked monitor she is wearing. `bpm` is missing while there is no signal. */
function useHeartRate(onRate) {
  const { monitors, hasMonitor } = useMonitors();
  const zones = useZones();
  const [latest, setLatest] = useState(null);

  function onReading({ bpm }) {
    if (!isPossibleRate(bpm)) return;
    const reading = { bpm, at: Date.now() };
    setLatest(reading);
    onRate?.(reading, zones);
  }

  useEffect(() => {
    const timer = latest && setTimeout(() => setLatest(null), SIGNAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  const [strap, belt] = monitors;
  const waitingStrap = useConnection(strap, onReading);
  const waitingBelt = useConnection(belt, onReading);

  return {
    hasMonitor,
    waitingMonitor: waitingStrap ?? waitingBelt,
    bpm: latest?.bpm,
    zone: latest && zoneAt(latest.bpm, zones),
  };
}

/**
 * Her live rate and zone, or nothing without a linked monitor.
 *
 * @param [props.onRate] - Gets each reading, as `{bpm, at}`, and her zones.
 * @param props.onConnect - Gets the monitor that she asks to connect; see LinkMonitorSheet.
 */
export function HeartRateTile({ onRate, onConnect }) {
  const { hasMonitor, waitingMonitor, bpm, zone } = useHeartRate(onRate);
  if (!hasMonitor) return null;
  if (bpm || !waitingMonitor) return <RatePill bpm={bpm} zone={zone} />;
  return (
    <Chip
      icon={Heart}
      label="Connect"
      spokenLabel="Connect your heart rate monitor"
      onPress={() => onConnect(waitingMonitor)}
    />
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
