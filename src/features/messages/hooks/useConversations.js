import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useAction } from '@/shared/hooks/useAction';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useListedItem, usePagedQuery } from '@/shared/state/usePagedQuery';
import { useServices } from '@/shared/state/useServices';
import { conversationPath, CONVERSATIONS_PATH } from '../utils/threadCache';

export function useConversations() {
  const list = usePagedQuery(CONVERSATIONS_PATH);
  return { ...list, unreadCount: list.query.data?.pages[0].unreadCount ?? 0 };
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
