import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { PagedList } from '@/shared/components/layout/PagedList';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { messagesCopy } from '@/shared/copy/messages';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { spacing } from '@/shared/theme';
import { useConversations } from '../hooks/useConversations';
import { ConversationRow } from './ConversationRow';

/** @param {string} [props.openId] - The conversation that shows beside the list. */
export function ConversationList({ openId }) {
  const { isPhone } = useFormFactor();
  const conversations = useConversations();
  const { unreadCount } = conversations;
  return (
    <PagedList
      list={conversations}
      header={
        <>
          <PageTitle
            back={isPhone}
            eyebrow={unreadCount > 0 ? `${unreadCount} unread` : 'Private'}
            title="Messages"
          />
          {!openId && <OfflineNotice />}
        </>
      }
      empty={<EmptyCard icon={MessageCircle} {...messagesCopy.noConversations} />}
      renderItem={({ item }) => <ConversationRow conversation={item} isOpen={item.id === openId} />}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
});
