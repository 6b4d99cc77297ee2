import { endOfHole, mergeMessages } from '@fourte/rules/community/threads';
import { readAgain, restartQueries } from '@/shared/utils/readAgain';

export const CONVERSATIONS_PATH = '/conversations';

export const conversationPath = (id) => `${CONVERSATIONS_PATH}/${id}`;

export const threadPath = (id) => `${conversationPath(id)}/messages`;

/** Reads the list again, but none of its threads. */
export const refreshConversations = (queryClient) =>
  restartQueries(queryClient, { queryKey: [CONVERSATIONS_PATH] });

/** Adds messages to what the device holds of a thread. A hole that they reveal is filled from the server. */
export function addMessages(queryClient, conversationId, messages) {
  const path = threadPath(conversationId);
  const thread = queryClient.setQueryData([path], (held = []) => mergeMessages(held, messages));
  if (endOfHole(thread)) readAgain(queryClient, path);
}

/** The query for a thread: its newest page, then earlier ones until they meet what the device holds. */
export function threadQuery(api, conversationId) {
  const path = threadPath(conversationId);

  async function catchUp({ client }) {
    let thread = [];
    let cursor;
    do {
      const { items } = await api.get(path, { cursor });
      // Read after the wait, since the socket may have added to it meanwhile.
      thread = mergeMessages(client.getQueryData([path]) ?? [], [...thread, ...items]);
      const hole = endOfHole(thread);
      // A hole that the server can't fill, as after a restored backup, is asked for once.
      cursor = hole === cursor ? undefined : hole;
    } while (cursor);
    return thread;
  }

  // Merging already keeps each message's identity, wherever it moves to.
  return { queryKey: [path], queryFn: catchUp, staleTime: 0, structuralSharing: false };
}

/** The listeners for `Chat.connect` that keep her conversations up to date. */
export const chatListeners = (queryClient) => ({
  onGap: () => readAgain(queryClient, CONVERSATIONS_PATH),
  onMessage(message) {
    refreshConversations(queryClient);
    if (queryClient.getQueryState([threadPath(message.conversationId)])) {
      addMessages(queryClient, message.conversationId, [message]);
    }
  },
});
