import pLimit from 'p-limit';
import { newId } from '@/lib/newId';

export const PROFILE_PATH = '/profile';

/** The device value that holds her unsent changes, oldest first, as `{id, change, at, rejection}`. */
export const PROFILE_OUTBOX = 'outbox:profile';

/** Whether the server won't take that change. Sending it again would only hold up those after it. */
export const isRejection = ({ status, code }) => status === 400 || code === 'suspended';

const isWaiting = ({ rejection }) => !rejection;

/** Changes to her profile are stored on the device first, and sent in order once the server can be reached. */
export function createProfileEdits({ store, values, queryClient, api, clock }) {
  const oneAtATime = pLimit(1);
  const rewrite = (change) =>
    values.update([PROFILE_OUTBOX], (edits = []) => {
      const next = change(edits);
      return next.length > 0 ? next : undefined;
    });
  const discard = (id) => rewrite((edits) => edits.filter((edit) => edit.id !== id));
  const hasWaiting = () => Boolean(values.get(PROFILE_OUTBOX)?.some(isWaiting));

  async function sendNow(change) {
    const profile = await api.patch(PROFILE_PATH, change);
    await queryClient.cancelQueries({ queryKey: [PROFILE_PATH] });
    queryClient.setQueryData([PROFILE_PATH], profile);
  }

  async function sendWaiting() {
    // From the store itself: another tab may have sent some while this one waited for its turn.
    const edits = (await store.readAll('values')).get(PROFILE_OUTBOX) ?? [];
    for (const { id, change } of edits.filter(isWaiting)) {
      try {
        await sendNow(change);
        await discard(id);
      } catch (error) {
        if (!isRejection(error)) throw error;
        const rejection = Object.values(error.fields ?? {})[0] ?? error.message;
        await rewrite((all) => all.map((edit) => (edit.id === id ? { ...edit, rejection } : edit)));
      }
    }
  }

  return {
    sendNow,
    discard,
    save(change) {
      const edit = { id: newId(), change, at: new Date(clock.now()).toISOString() };
      return rewrite((edits) => [...edits, edit]);
    },
    async send() {
      if (hasWaiting()) await oneAtATime(() => store.alone(sendWaiting));
    },
    /** Calls `onEdit` when there is something to send. Once all is sent, every tab reads the profile again. */
    watch: (onEdit) =>
      values.subscribe((changed) => {
        if (!changed.has(PROFILE_OUTBOX)) return;
        if (hasWaiting()) onEdit();
        else queryClient.invalidateQueries({ queryKey: [PROFILE_PATH] });
      }),
  };
}
