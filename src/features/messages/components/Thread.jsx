import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/shared/components/status/Notice';
import { sizes, spacing } from '@/shared/theme';
import { useChatStatus } from '../hooks/useChatConnection';
import { useOutbox } from '../hooks/useOutbox';
import { useReadMark } from '../hooks/useReadMark';
import { useThread } from '../hooks/useThread';
import { MessageList } from './MessageList';
import { ThreadFooter } from './ThreadFooter';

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
          <Notice tone="warning" icon={WifiOff} message="Offline" />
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
