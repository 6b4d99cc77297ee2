import { differsFromVideo } from '@fourte/rules/workouts/intervals';
import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { arrange, colors, scaled, spacing, text } from '@/shared/theme';
import { usePlaybackValue } from '../hooks/usePlayback';
import { usePreview } from '../hooks/usePreview';
import { MoveClip } from './MoveClip';

// The picture can be a few frames behind the clock.
const LINGER_MS = 150;

/** The move that covers the video in an interval: always a move of her own, and any clip in a rest or while a TV plays. */
function coveringMove(interval, isCasting) {
  const move = interval?.step?.move;
  if (!move) return null;
  const showsClip = move.clipUrl && (isCasting || interval.kind === 'rest');
  return differsFromVideo(interval) || showsClip ? move : null;
}

/** Keeps the last move up until the video beneath has caught up, which after a seek takes a while. */
function useLingering(move, isBuffering) {
  const [last, setLast] = useState(move);
  if (move && move !== last) setLast(move);
  useEffect(() => {
    const timer = !move && !isBuffering && setTimeout(() => setLast(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [move, isBuffering]);
  return move ?? last;
}

function Cover({ move, isShown, isPlaying, size }) {
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View aria-hidden={!isShown} style={[styles.cover, !isShown && styles.waiting]}>
      {move.clipUrl && !hasFailed && (
        <View accessible role="img" aria-label={`${move.name}, demonstrated`} style={styles.layer}>
          <MoveClip
            move={move}
            isPlaying={isShown && isPlaying}
            contentFit={size.contentFit}
            style={arrange.fill}
            onReady={() => setIsReady(true)}
            onFailure={() => setHasFailed(true)}
          />
        </View>
      )}
      {isShown && (!isReady || hasFailed) && (
        <View style={size.isFilled && size.isSideways ? styles.middle : styles.words}>
          {!size.isFilled && (
            <Text style={[scaled(text.figure, size.scale), styles.centered]}>{move.name}</Text>
          )}
          <Text style={[scaled(text.body, size.scale), styles.centered]}>{move.cue}</Text>
        </View>
      )}
    </View>
  );
}

/** Her own move over the class's picture: its clip, or until there is one its name and cue. The coming one waits unseen, ready to play. */
export function MovePicture({ player }) {
  const { clock, guide, size } = player;
  const { interval, intervals } = guide;
  const isPlaying = usePlaybackValue(clock, (state) => state.isPlaying);
  const isBuffering = usePlaybackValue(clock, (state) => state.isBuffering);
  const isCasting = usePlaybackValue(clock, (state) => Boolean(state.castingTo));
  const shown = useLingering(coveringMove(interval, isCasting), isBuffering);
  const following = intervals[intervals.indexOf(interval) + 1];
  const coming = usePreview(clock, coveringMove(following, isCasting));

  return [shown, coming?.id !== shown?.id && coming]
    .filter(Boolean)
    .map((move) => (
      <Cover key={move.id} move={move} isShown={move === shown} isPlaying={isPlaying} size={size} />
    ));
}

const layer = { position: 'absolute', inset: 0 };

const styles = StyleSheet.create({
  layer,
  cover: { ...layer, ...arrange.center, backgroundColor: colors.raised },
  waiting: { opacity: 0 },
  words: { gap: spacing.xs, maxWidth: '72%' },
  middle: { maxWidth: '28%' },
  centered: { textAlign: 'center' },
});
