import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Timestamp } from '@/shared/components/display/Timestamp';
import { FieldError } from '@/shared/components/forms/FieldError';
import { arrange, colors, highlight, radius, spacing, surfaces, text } from '@/shared/theme';

export const MessageBubble = memo(function MessageBubble({
  message,
  isMine,
  showsTime,
  canRetry,
  onRetry,
  onDiscard,
}) {
  const isFilled = isMine && message.state === 'sent';
  return (
    <View style={[styles.line, isMine && styles.myLine]}>
      {showsTime && <Timestamp instant={message.sentAt} style={styles.time} />}
      <View style={[styles.bubble, isMine && highlight(colors.accent), isFilled && styles.filled]}>
        {isMine && <View accessible role="img" aria-label="You" style={styles.speaker} />}
        <Text selectable style={[text.body, isFilled && styles.onFilled]}>
          {message.text}
        </Text>
      </View>
      {message.state === 'sending' && <Text style={text.caption}>Sending…</Text>}
      {message.state === 'failed' && (
        <>
          <FieldError message={message.failure} />
          <View style={arrange.wrap}>
            <Chip label="Discard" onPress={() => onDiscard(message)} />
            <Chip label="Retry" disabled={!canRetry} onPress={() => onRetry(message)} />
          </View>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { ...arrange.tight, alignItems: 'flex-start', paddingVertical: 3 },
  myLine: { alignItems: 'flex-end' },
  time: { alignSelf: 'center', marginVertical: spacing.sm },
  bubble: {
    ...surfaces.field,
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  // A screen reader can't tell the speaker by side or color.
  speaker: { position: 'absolute', width: 1, height: 1 },
  filled: { backgroundColor: colors.accent },
  onFilled: { color: colors.onColor },
});
