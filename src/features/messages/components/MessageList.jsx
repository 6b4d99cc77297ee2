import { MINUTE_MS } from '@fourte/rules/basics/days';
import { useMemo } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { Loaded } from '@/shared/components/status/Loaded';
import { MoreStatus } from '@/shared/components/status/MoreStatus';
import { messagesCopy } from '@/shared/copy/messages';
import { useMemberData } from '@/shared/state/useMemberData';
import { arrange, spacing, text } from '@/shared/theme';
import { MessageBubble } from './MessageBubble';

const PAUSE_MS = 15 * MINUTE_MS;

const followsPause = (message, previous) =>
  !previous || Date.parse(message.sentAt) - Date.parse(previous.sentAt) > PAUSE_MS;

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
  blank: { flex: 1, justifyContent: 'center', padding: spacing.md },
  invitation: { ...text.secondary, textAlign: 'center' },
  content: { paddingHorizontal: spacing.md },
});
