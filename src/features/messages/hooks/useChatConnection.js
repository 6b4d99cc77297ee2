import { endOfHole } from '@fourte/rules/threads';
import { useEffect, useSyncExternalStore } from 'react';
import { useOnline } from '@/shared/hooks/useOnline';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { readAgain } from '@/shared/utils/readAgain';
import {
  addMessages,
  CONVERSATIONS_PATH,
  refreshConversations,
  threadPath,
} from '../utils/threadCache';

/** Keeps her connected while the device is online, and her conversations up to date. */
export function useChatConnection() {
  const { chat } = useServices();
  const { memberId, queryClient } = useMemberData();
  const online = useOnline();

  useEffect(() => {
    if (!online) return undefined;
    return chat.connect(memberId, {
      onGap: () => readAgain(queryClient, CONVERSATIONS_PATH),
      onMessage(message) {
        refreshConversations(queryClient);
        const path = threadPath(message.conversationId);
        if (!queryClient.getQueryState([path])) return;
        const thread = addMessages(queryClient, message.conversationId, [message]);
        if (endOfHole(thread)) readAgain(queryClient, path);
      },
    });
  }, [chat, memberId, queryClient, online]);
}

/** 'connecting', 'online' or 'offline'. */
export function useChatStatus() {
  const { chat } = useServices();
  const status = useSyncExternalStore(chat.subscribe, chat.status);
  return useOnline() ? status : 'offline';
}
