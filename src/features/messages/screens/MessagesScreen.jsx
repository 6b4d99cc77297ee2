import Lock from '@lucide/icons/icons/lock';
import MessageCircle from '@lucide/icons/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { KeyboardRoom } from '@/shared/components/layout/KeyboardRoom';
import { PagedList } from '@/shared/components/layout/PagedList';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { messagesCopy } from '@/shared/copy/messages';
import { useBrowseActions } from '@/shared/hooks/useBrowseActions';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { usePageFrame } from '@/shared/hooks/usePageFrame';
import { arrange, colors, spacing } from '@/shared/theme';
import { ConversationRow } from '../components/ConversationRow';
import { ThreadPane } from '../components/ThreadPane';
import { useConversations } from '../hooks/useConversations';

/** @param {string} [props.openId] - The conversation that shows beside the list. */
function ConversationList({ openId }) {
  const browse = useBrowseActions();
  const conversations = useConversations();
  const { unreadCount } = conversations;
  return (
    <PagedList
      list={conversations}
      header={
        <>
          <PageTitle
            back="phone"
            eyebrow={unreadCount > 0 ? `${unreadCount} unread` : 'Private'}
            title="Messages"
          />
          {!openId && <OfflineNotice />}
        </>
      }
      empty={
        <EmptyCard
          icon={MessageCircle}
          {...messagesCopy.noConversations}
          action={browse.community}
        />
      }
      renderItem={({ item }) => <ConversationRow conversation={item} isOpen={item.id === openId} />}
      style={styles.conversations}
    />
  );
}

/** Draws both Messages and Thread: a phone shows the list or a thread, and a wider screen shows both. */
export function MessagesScreen({ route }) {
  const { isPhone } = useFormFactor();
  const frame = usePageFrame();
  const openId = route.params?.conversationId;
  const list = <ConversationList openId={openId} />;
  const thread = openId ? <ThreadPane key={openId} conversationId={openId} /> : null;

  return (
    <KeyboardRoom style={arrange.fill}>
      <View style={[frame.screen, styles.panes]}>
        {!isPhone && <View style={styles.list}>{list}</View>}
        {thread}
        {!thread && isPhone && list}
        {!thread && !isPhone && (
          <View style={styles.unchosen}>
            <EmptyCard icon={Lock} {...messagesCopy.noneChosen} />
          </View>
        )}
      </View>
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  conversations: { paddingHorizontal: spacing.md },
  panes: { flexDirection: 'row' },
  list: { width: '44%', maxWidth: 380, borderRightWidth: 1, borderColor: colors.border },
  unchosen: { ...arrange.fill, ...arrange.center, padding: spacing.lg },
});
