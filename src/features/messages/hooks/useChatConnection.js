import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useOnline } from '@/shared/hooks/useOnline';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { chatListeners } from '../utils/threadCache';

/** Keeps her connected for as long as the device is online. */
export function useChatConnection() {
  const { chat } = useServices();
  const { memberId } = useMemberData();
  const queryClient = useQueryClient();
  const online = useOnline();
  useEffect(
    () => (online ? chat.connect(memberId, chatListeners(queryClient)) : undefined),
    [chat, memberId, queryClient, online],
  );
}

/** 'connecting', 'online' or 'offline'. */
export function useChatStatus() {
  const { chat } = useServices();
  const status = useSyncExternalStore(chat.subscribe, chat.status);
  return useOnline() ? status : 'offline';
}
