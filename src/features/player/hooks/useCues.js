import { nextCues, NO_CUES_YET } from '@fourte/rules/workouts/cues';
import { speechFor } from '@fourte/rules/workouts/intervalWords';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { reportProblem } from '@/services/reportProblem';
import { openCountdownSound } from '@/services/sound/countdownSound';
import { hush, say } from '@/services/sound/voice';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { useProfile } from '@/shared/state/useProfile';

const ALL_ON = { sound: true, flash: true, voice: true };
const FADE = { toValue: 0, duration: 450, useNativeDriver: Platform.OS !== 'web' };

/** `[{sound, flash, voice}, toggle(name)]`, remembered on this device. */
export function useCueSwitches() {
  const [stored, store] = useDeviceValue('cueSwitches');
  const switches = { ...ALL_ON, ...stored };
  const toggle = (name) =>
    store((latest) => ({ ...latest, [name]: !(latest?.[name] ?? true) })).catch(reportProblem);
  return [switches, toggle];
}

/** Counts her into and out of each move, and names it. Returns the opacity of the 3-2-1's flash. */
export function useCues(clock, guide) {
  const { units } = useProfile().profile;
  const [switches] = useCueSwitches();
  const [flash] = useState(() => new Animated.Value(0));
  const cues = useRef(NO_CUES_YET);
  const sound = useRef(null);

  function tick() {
    if (switches.sound) sound.current.play().catch(reportProblem);
    if (!switches.flash) return;
    flash.setValue(1);
    Animated.timing(flash, FADE).start();
  }

  const follow = useEffectEvent(() => {
    const state = clock.current();
    if (!guide) return;
    cues.current = nextCues(cues.current, guide.intervals, state);
    const { ticks, hushes, announces, interval } = cues.current;
    // Opening the sound takes a moment, which mustn't hold up the first frame.
    if (!state.isBuffering) sound.current ??= openCountdownSound();
    if (ticks) tick();
    if (hushes) hush();
    const hasSound = guide.personal.hasSound !== false && !state.isMuted;
    const words = announces && switches.voice && speechFor(interval, { units, hasSound });
    if (words) say(words);
  });

  useEffect(() => clock.subscribe(() => follow()), [clock]);
  useEffect(() => hush, [switches.voice]);
  useEffect(
    () => () => {
      sound.current?.close();
      sound.current = null;
    },
    [],
  );
  return flash;
}
