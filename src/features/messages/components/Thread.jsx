import Ban from '@lucide/icons/icons/ban';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportProblem } from '@/services/reportProblem';
import { Composer } from '@/shared/components/forms/Composer';
import { PlanNotice } from '@/shared/components/plans/PlanNotice';
import { Notice } from '@/shared/components/status/Notice';
import { failures } from '@/shared/copy/failures';
import { messagesCopy } from '@/shared/copy/messages';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { sizes, spacing } from '@/shared/theme';
import { useBlocking } from '../hooks/useBlocking';
import { useChatStatus } from '../hooks/useChatConnection';
import { useOutbox } from '../hooks/useOutbox';
import {
  addMessages,
  conversationPath,
  refreshConversations,
  threadPath,
  threadQuery,
} from '../utils/threadCache';
import { MessageList } from './MessageList';

const KEPT_MESSAGES = 200;
const NONE = [];

/** A conversation's stored messages, oldest first, and the loading of `earlier` ones. */
function useThread(conversationId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const path = threadPath(conversationId);

  const query = useQuery(threadQuery(api, conversationId));
  const messages = query.data ?? NONE;

  const earlier = useMutation({
    mutationFn: (cursor) => api.get(path, { cursor }),
    onSuccess: ({ items }) => addMessages(queryClient, conversationId, items),
  });

  function loadEarlier() {
    const oldest = messages[0]?.position;
    if (oldest > 1 && !earlier.isPending) earlier.mutate(oldest);
  }

  useEffect(
    () => () => queryClient.setQueryData([path], (thread) => thread?.slice(-KEPT_MESSAGES)),
    [queryClient, path],
  );

  return { query, messages, earlier, loadEarlier };
}

/** Tells the server that she has seen a thread's `latest` message, once it is in front of her. */
function useReadMark(conversationId, latest) {
  const { api } = useServices();
  const { memberId } = useMemberData();
  const queryClient = useQueryClient();
  const isOpen = useIsFocused();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isConnected = useChatStatus() === 'online';
  const messageId =
    isOpen && isInFront && isConnected && latest?.senderId !== memberId && latest?.id;

  useEffect(() => {
    if (!messageId) return;
    api
      .post(`${conversationPath(conversationId)}/read`, { messageId })
      .then(() => refreshConversations(queryClient), reportProblem);
  }, [api, queryClient, conversationId, messageId]);
}

/** Where she writes, or the reason that she can't. */
function ThreadFooter({ conversation: { id, member }, canSend, onSend }) {
  const { entitled } = useEntitlement();
  const { unblocking } = useBlocking(member.id);

  if (member.isBlocked) {
    return (
      <Notice
        icon={Ban}
        message={unblocking.failure ?? `You blocked ${member.displayName}.`}
        action={{ label: 'Unblock', disabled: unblocking.busy, onPress: unblocking.run }}
      />
    );
  }
  if (!entitled) return <PlanNotice message={messagesCopy.planNeeded} />;
  return <Composer label="Message" draftName={`message:${id}`} isOff={!canSend} onSend={onSend} />;
}

export function Thread({ conversation }) {
  const status = useChatStatus();
  const canSend = status === 'online';
  const thread = useThread(conversation.id);
  const outbox = useOutbox(conversation.id, thread.messages);
  const list = useRef(null);
  useReadMark(conversation.id, thread.messages.at(-1));

  function send(draft) {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    return outbox.send(draft);
  }

  return (
    <>
      {status === 'offline' && (
        <View style={styles.edge}>
          <Notice tone="warning" icon={WifiOff} message={failures.readOnly} />
        </View>
      )}
      <MessageList ref={list} thread={thread} outbox={outbox} canSend={canSend} />
      <View style={styles.edge}>
        <ThreadFooter conversation={conversation} canSend={canSend} onSend={send} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  edge: { paddingHorizontal: spacing.md, paddingVertical: sizes.rowGap },
});
