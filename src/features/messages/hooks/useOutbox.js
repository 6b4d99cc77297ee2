import { messageSchema } from '@fourte/rules/schemas/community';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { describeFailure } from '@/shared/copy/failures';
import { messagesCopy } from '@/shared/copy/messages';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { requireValid } from '@/shared/utils/requireValid';
import { addMessages } from '../utils/threadCache';
import { outboxKeyOf, whileSending } from './useFailedConversations';

const NONE = [];
const SENDING = { state: 'sending' };
const LEFT_UNSENT = { state: 'failed', failure: messagesCopy.notSent };

const notAmong = (messages) => (draft) => !messages.some(({ id }) => id === draft.id);

/** Her messages that aren't in the `thread` yet. They stay on the device until they are. */
export function useOutbox(conversationId, thread) {
  const { chat, clock } = useServices();
  const { memberId } = useMemberData();
  const queryClient = useQueryClient();
  const [drafts = NONE, setDrafts] = useDeviceValue(outboxKeyOf(conversationId));
  const [attempts, setAttempts] = useState({});

  const unsent = useMemo(
    () =>
      drafts
        .filter(notAmong(thread))
        .map((draft) => ({ ...draft, senderId: memberId, ...(attempts[draft.id] ?? LEFT_UNSENT) })),
    [drafts, thread, attempts, memberId],
  );

  const forget = useCallback(
    (...messages) =>
      setDrafts((held = NONE) => held.filter(notAmong(messages))).catch(reportProblem),
    [setDrafts],
  );

  // The thread decides, because a message can be stored although its acknowledgement was lost.
  useEffect(() => {
    if (unsent.length < drafts.length) forget(...thread);
  }, [unsent, drafts, thread, forget]);

  const deliver = useCallback(
    async ({ id, text }) => {
      const note = (attempt) => setAttempts((others) => ({ ...others, [id]: attempt }));
      note(SENDING);
      try {
        await whileSending(id, async () => {
          addMessages(queryClient, conversationId, [await chat.send({ id, conversationId, text })]);
          await forget({ id });
        });
      } catch (error) {
        reportProblem(error);
        note({ state: 'failed', failure: describeFailure(error) });
      }
    },
    [chat, queryClient, conversationId, forget],
  );

  async function send(draft) {
    const { id, text } = requireValid(messageSchema, { ...draft, conversationId });
    const message = { id, text, sentAt: new Date(clock.now()).toISOString() };
    deliver(message);
    await setDrafts((held = NONE) => [...held.filter(notAmong([message])), message]);
  }

  return { unsent, send, retry: deliver, discard: forget };
}
