import { useCallback, useEffect, useRef, useState } from 'react';
import { newId } from '@/lib/newId';
import { reportProblem } from '@/services/reportProblem';
import { useDeviceValue } from './useDeviceValue';

const BLANK = { text: '' };

/**
 * Something that she is writing, kept on the device. Once she has tried to send it, its `id` stays
 * through her edits, so the server can tell a second try from a second post.
 *
 * @param [published] - The list that it is sent to. If it turns up there, its reply was lost, and it is cleared.
 */
export function useDraft(name, published) {
  const [stored, store] = useDeviceValue(`draft:${name}`);
  const [draft, setDraft] = useState(stored ?? BLANK);
  const latest = useRef(draft);

  const keep = useCallback(
    (next) => {
      latest.current = next ?? BLANK;
      setDraft(latest.current);
      store(next).catch(reportProblem);
    },
    [store],
  );

  const hasArrived = published?.some(
    ({ id, text }) => id === draft.id && text === draft.text.trim(),
  );
  useEffect(() => {
    if (hasArrived) keep(undefined);
  }, [hasArrived, keep]);

  return {
    draft,

    edit(fields) {
      const { id, wasTried } = latest.current;
      keep({ ...latest.current, ...fields, id: wasTried ? id : newId() });
    },

    /** Hands the draft to `deliver`. Then it clears what was sent, but not what she has typed after it since. */
    async send(deliver) {
      const sent = { id: newId(), ...latest.current, wasTried: true };
      keep(sent);
      await deliver(sent);
      const { text } = latest.current;
      const rest = text.startsWith(sent.text) ? text.slice(sent.text.length) : text;
      keep(rest ? { text: rest, id: newId() } : undefined);
    },
  };
}
