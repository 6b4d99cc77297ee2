import { MINUTE_MS } from '@fourte/rules/basics/days';
import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Timestamp } from '@/shared/components/display/Timestamp';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Loaded } from '@/shared/components/status/Loaded';
import { MoreStatus } from '@/shared/components/status/MoreStatus';
import { messagesCopy } from '@/shared/copy/messages';
import { useMemberData } from '@/shared/state/useMemberData';
import { arrange, colors, highlight, radius, spacing, surfaces, text } from '@/shared/theme';

const PAUSE_MS = 15 * MINUTE_MS;

const followsPause = (message, previous) =>
  !previous || Date.parse(message.sentAt) - Date.parse(previous.sentAt) > PAUSE_MS;

const MessageBubble = memo(function MessageBubble({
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
        <Text selectable style={[text.written, isFilled && styles.onFilled]}>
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

/** The thread from its foot upward, with her unsent messages last. */
export function MessageList({ ref, thread, outbox, canSend }) {
  const { memberId } = useMemberData();
  const { query, messages, earlier, loadEarlier } = thread;
  const newestFirst = useMemo(
    () => [...messages, ...outbox.unsent].reverse(),
    [messages, outbox.unsent],
  );

  if (newestFirst.length === 0) {
    return (
      <View style={styles.blank}>
        <Loaded query={query}>
          {() => <Text style={styles.invitation}>{messagesCopy.noMessages}</Text>}
        </Loaded>
      </View>
    );
  }
  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={newestFirst}
      initialNumToRender={20}
      windowSize={7}
      onEndReached={loadEarlier}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<MoreStatus error={canSend && query.error} onRetry={query.refetch} />}
      ListFooterComponent={
        <MoreStatus
          isLoading={earlier.isPending && !earlier.isPaused}
          error={earlier.error}
          onRetry={loadEarlier}
        />
      }
      renderItem={({ item, index }) => (
        <MessageBubble
          message={item}
          isMine={item.senderId === memberId}
          showsTime={followsPause(item, newestFirst[index + 1])}
          canRetry={canSend}
          onRetry={outbox.retry}
          onDiscard={outbox.discard}
        />
      )}
      style={arrange.fill}
      contentContainerStyle={styles.content}
    />
  );
}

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
  blank: { flex: 1, justifyContent: 'center', padding: spacing.md },
  invitation: { ...text.secondary, textAlign: 'center' },
  content: { paddingHorizontal: spacing.md },
});
