import { useQuery } from '@tanstack/react-query';
import { StyleSheet, Text, View } from 'react-native';
import { WebVTTParser } from 'webvtt-parser';
import { colors, radius, spacing, text } from '@/shared/theme';
import { usePlaybackValue } from '../hooks/usePlayback';

const RETRY_MS = 15_000;
// The parser's own table leaves each escape's semicolon in the text.
const ESCAPES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&nbsp;': '\u00a0' };

const wordsOf = ({ type, value, children = [] }) =>
  type === 'text' ? value : children.map(wordsOf).join('');

async function readCues(source) {
  const { cues } = new WebVTTParser(ESCAPES).parse(await source.readCaptions());
  return cues.map(({ startTime, endTime, tree }) => ({ startTime, endTime, words: wordsOf(tree) }));
}

const wordsAt = (cues, seconds) =>
  cues
    .filter(({ startTime, endTime }) => startTime <= seconds && seconds < endTime)
    .map(({ words }) => words)
    .join('\n');

/** What is being said, at the foot of the video. The app draws it, since expo-video takes no caption file. */
export function Captions({ playback, source, large, inset = spacing.sm }) {
  const { data: cues = [], isError } = useQuery({
    queryKey: ['captions', source.lesson.id],
    queryFn: () => readCues(source),
    // A download's captions are read offline too.
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
    meta: { keep: false },
  });
  const said = usePlaybackValue(playback, ({ positionSec }) => wordsAt(cues, positionSec));
  const shown = isError ? 'The captions couldn’t be loaded. We’ll keep trying.' : said;
  if (!shown) return null;
  return (
    <View style={[styles.foot, { bottom: inset }]}>
      <Text testID="captions" style={[large ? text.lead : text.label, styles.words]}>
        {shown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: '15%',
    right: '15%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  words: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.background,
    textAlign: 'center',
  },
});
