import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useOnline } from '@/shared/hooks/useOnline';
import { LIVE_PATH } from '@/shared/state/useLiveSchedule';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { readAgain } from '@/shared/utils/readAgain';
import { chatListeners } from '../utils/threadCache';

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
}

/** 'connecting', 'online' or 'offline'. */
export function useChatStatus() {
  const { chat } = useServices();
  const status = useSyncExternalStore(chat.subscribe, chat.status);
  return useOnline() ? status : 'offline';
}
