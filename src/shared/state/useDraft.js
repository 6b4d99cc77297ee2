import { useRef, useState } from 'react';
import { newId } from '@/lib/newId';
import { reportProblem } from '@/services/reportProblem';
import { useDeviceValue } from './useDeviceValue';

const BLANK = { text: '' };

/**
 * Something that she is writing, kept on the device. Its `id` changes only when she edits it,
 * so the server can tell a second try from a second post.
 */
export function useDraft(name) {
  const [stored, store] = useDeviceValue(`draft:${name}`);
  const [draft, setDraft] = useState(stored ?? BLANK);
  const latest = useRef(draft);

  function keep(next) {
    latest.current = next ?? BLANK;
    setDraft(latest.current);
    store(next).catch(reportProblem);
  }

  return {
    draft,
    edit: (fields) => keep({ ...latest.current, ...fields, id: newId() }),

    /** Clears what was `sent`, but not what she has typed after it since. */
    clear(sent) {
      const { text } = latest.current;
      const rest = text.startsWith(sent.text) ? text.slice(sent.text.length) : text;
      keep(rest ? { text: rest, id: newId() } : undefined);
    },
  };
}
