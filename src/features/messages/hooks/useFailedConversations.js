import { useQueries } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { createListeners } from '@/lib/listeners';
import { reportProblem } from '@/services/reportProblem';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { conversationPath } from '../utils/threadCache';

export const outboxKeyOf = (conversationId) => `outbox:${conversationId}`;

const OUTBOX_KEY = /^outbox:([\da-f-]{36})$/;

const sendingIds = new Set();
const listeners = createListeners();

/** A message in an outbox has failed, except while this runs `send` for it. */
export async function whileSending(messageId, send) {
  sendingIds.add(messageId);
  listeners.notify();
  try {
    await send();
  } finally {
    sendingIds.delete(messageId);
    listeners.notify();
  }
}

function useFailedIds(values) {
  const subscribe = useCallback(
    (listener) => {
      const stops = [values, listeners].map((store) => store.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
    [values],
  );
  const hasFailed = (id) =>
    values.get(outboxKeyOf(id)).some((message) => !sendingIds.has(message.id));
  // As one string, so that an unchanged list redraws nothing.
  const ids = useSyncExternalStore(subscribe, () =>
    values
      .keys()
      .flatMap((key) => OUTBOX_KEY.exec(key)?.[1] ?? [])
      .filter(hasFailed)
      .join(),
  );
  return ids ? ids.split(',') : [];
}

/** The conversations that hold a message which wasn't sent. The outbox of one that has gone is dropped. */
export function useFailedConversations() {
  const { api } = useServices();
  const { values } = useMemberData();
  const ids = useFailedIds(values);
  const queries = useQueries({
    queries: ids
      .map(conversationPath)
      .map((path) => ({ queryKey: [path], queryFn: () => api.get(path) })),
  });

  const goneId = ids.find((_, index) => queries[index].error?.status === 404);
  useEffect(() => {
    if (goneId) values.update([outboxKeyOf(goneId)], () => undefined).catch(reportProblem);
  }, [values, goneId]);

  return queries.flatMap(({ data }) => data ?? []);
}
