import {
  addReading,
  isPossibleRate,
  SIGNAL_TIMEOUT_MS,
  zoneAt,
} from '@fourte/rules/workouts/heartRate';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { keepListening } from '@/services/heartRate/heartRateSource';
import { useMonitors } from './useMonitors';
import { useZones } from './useZones';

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
export function useHeartRate({ initialTally, onTally }) {
  const { monitors, hasMonitor } = useMonitors();
  const zones = useZones();
  const tally = useRef(initialTally);
  const [latest, setLatest] = useState(null);

  function onReading({ bpm }) {
    if (!isPossibleRate(bpm)) return;
    const reading = { bpm, at: Date.now() };
    tally.current = addReading(tally.current, reading, zones);
    setLatest(reading);
    onTally(tally.current);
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
