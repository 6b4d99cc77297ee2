import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useOnline } from '@/shared/hooks/useOnline';
import { LIVE_PATH } from '@/shared/state/useLiveSchedule';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { readAgain } from '@/shared/utils/readAgain';
import { chatListeners, refreshConversations } from '../utils/threadCache';

/** Keeps her connected for as long as the device is online. */
export function useChatConnection() {
  const { chat } = useServices();
  const { memberId } = useMemberData();
  const queryClient = useQueryClient();
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    const onLiveChange = () => readAgain(queryClient, LIVE_PATH);
    return chat.connect(memberId, { ...chatListeners(queryClient), onLiveChange });
  }, [chat, memberId, queryClient, online]);

  // A dropped socket is the first sign of an unreachable server, and a call finds out whether it is one.
  const isDropped = useChatStatus() === 'offline';
  useEffect(() => {
    if (isDropped) refreshConversations(queryClient);
  }, [isDropped, queryClient]);
}

/** 'connecting', 'online' or 'offline'. */
export function useChatStatus() {
  const { chat } = useServices();
  const status = useSyncExternalStore(chat.subscribe, chat.status);
  return useOnline() ? status : 'offline';
}
