import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useAction } from '@/shared/hooks/useAction';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useListedItem, usePagedQuery } from '@/shared/state/usePagedQuery';
import { useServices } from '@/shared/state/useServices';
import { conversationPath, CONVERSATIONS_PATH } from '../utils/threadCache';
import { useFailedConversations } from './useFailedConversations';

/** Her conversations. Those with a message that wasn't sent come first, even if it is their only one. */
export function useConversations() {
  const list = usePagedQuery(CONVERSATIONS_PATH);
  const failed = useFailedConversations();
  const listedAs = (conversation) =>
    list.items.find(({ id }) => id === conversation.id) ?? conversation;
  return {
    ...list,
    items: [
      ...failed.map((conversation) => ({ ...listedAs(conversation), hasFailed: true })),
      ...list.items.filter((conversation) => !failed.some(({ id }) => id === conversation.id)),
    ],
    unreadCount: list.query.data?.pages[0].unreadCount ?? 0,
  };
}

/** The badge for whatever leads to Messages, or null while nothing waits there. */
export function useMessagesBadge() {
  const { items, unreadCount } = useConversations();
  const hasFailed = items[0]?.hasFailed;
  if (!hasFailed && unreadCount === 0) return null;
  const count = unreadCount > 9 ? '9+' : String(unreadCount);
  return {
    mark: hasFailed ? '!' : count,
    meaning: [unreadCount > 0 && `${unreadCount} unread`, hasFailed && 'a message wasn’t sent']
      .filter(Boolean)
      .join(', '),
  };
}

export const useConversation = (id) => useListedItem(CONVERSATIONS_PATH, id);

/** An action that opens her thread with a member, or the Paywall if she has no plan. */
export function useStartConversation(memberId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { entitled } = useEntitlement();

  return useAction(async () => {
    if (!entitled) return navigation.navigate('Paywall');
    const conversation = await api.post(CONVERSATIONS_PATH, { memberId });
    queryClient.setQueryData([conversationPath(conversation.id)], conversation);
    navigation.navigate('Thread', { conversationId: conversation.id }, { pop: true });
  });
}
