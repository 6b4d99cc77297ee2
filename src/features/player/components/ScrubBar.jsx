import { clamp } from '@fourte/rules/basics/numbers';
import { useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { arrange, colors, radius, sizes, spacing, text } from '@/shared/theme';
import { formatSeconds, joinFacts } from '@/shared/utils/format';
import { usePlaybackValue } from '../hooks/usePlayback';
import { SKIP_SEC } from '../utils/transport';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** Her version of the class, one bar for each section. The video seeks when she lets go. */
export function ScrubBar({ clock, personal: { sections, lengthSec, minutes }, color }) {
  const playedTo = usePlaybackValue(clock, ({ positionSec }) => Math.floor(positionSec));
  const [draggedTo, setDraggedTo] = useState(null);
  const track = useRef({ left: 0, width: 1 });
  const shownSec = draggedTo ?? playedTo;

  const secondsAt = ({ nativeEvent }) =>
    Math.round(
      clamp((nativeEvent.pageX - track.current.left) / track.current.width, 0, 1) * lengthSec,
    );

  function grab(event) {
    track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDraggedTo(secondsAt(event));
  }

  function letGo(event) {
    clock.seekTo(secondsAt(event));
    setDraggedTo(null);
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={lengthSec}
        aria-valuenow={shownSec}
        aria-valuetext={formatSeconds(shownSec)}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          clock.seekBy(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
        }
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={(event) => setDraggedTo(secondsAt(event))}
        onResponderRelease={letGo}
        onResponderTerminate={() => setDraggedTo(null)}
        style={styles.track}
      >
        {sections.map((section) => (
          <View key={section.startSec} style={[styles.section, { flex: section.lengthSec }]}>
            <View
              style={[
                styles.played,
                {
                  backgroundColor: color,
                  width: `${100 * clamp((shownSec - section.startSec) / section.lengthSec, 0, 1)}%`,
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.times}>
        <Text numberOfLines={1} style={[text.figureSmall, arrange.fill]}>
          {joinFacts(formatSeconds(shownSec), minutes && `Your ${minutes}-minute version`)}
        </Text>
        <Text style={text.figureSmall}>{`${formatSeconds(lengthSec - shownSec)} left`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    ...arrange.row,
    gap: 3,
    height: sizes.target,
    paddingBottom: spacing.md,
    cursor: 'pointer',
    userSelect: 'none',
  },
  section: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  played: { height: '100%' },
  times: {
    ...arrange.row,
    marginTop: -spacing.lg,
    marginBottom: 6,
    pointerEvents: 'none',
  },
});
