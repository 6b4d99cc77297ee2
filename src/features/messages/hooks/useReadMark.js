import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { conversationPath, refreshConversations } from '../utils/threadCache';
import { useChatStatus } from './useChatConnection';

/** Tells the server that she has seen a thread's `latest` message, once it is in front of her. */
export function useReadMark(conversationId, latest) {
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
