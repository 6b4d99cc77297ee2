import { endOfHole, mergeMessages } from '@fourte/rules/threads';
import { restartQueries } from '@/shared/utils/readAgain';

export const CONVERSATIONS_PATH = '/conversations';

export const conversationPath = (id) => `${CONVERSATIONS_PATH}/${encodeURIComponent(id)}`;

export const threadPath = (id) => `${conversationPath(id)}/messages`;

/** Reads the list again, but none of its threads. */
export const refreshConversations = (queryClient) =>
  restartQueries(queryClient, { queryKey: [CONVERSATIONS_PATH] });

/** Adds messages to what the device holds of a thread, and returns the whole of it. */
export function addMessages(queryClient, conversationId, messages) {
  return queryClient.setQueryData([threadPath(conversationId)], (thread = []) =>
    mergeMessages(thread, messages),
  );
}

/** The thread brought up to date: its newest page, then earlier ones until they meet what was held. */
export async function catchUp(queryClient, api, conversationId) {
  const path = threadPath(conversationId);
  let thread = [];
  let cursor;
  do {
    const { items } = await api.get(path, { cursor });
    // Read after the wait, since the socket may have added to it meanwhile.
    thread = mergeMessages(queryClient.getQueryData([path]) ?? [], [...thread, ...items]);
    const hole = endOfHole(thread);
    // A hole that the server can't fill, as after a restored backup, is asked for once.
    cursor = hole === cursor ? undefined : hole;
  } while (cursor);
  return thread;
}
