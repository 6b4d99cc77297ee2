import { useState } from 'react';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { openDraft } from '../utils/draftKeeper';

/** See `openDraft`. It is opened once, and its changes redraw nothing. */
export function useWorkoutDraft(subject) {
  const { values } = useMemberData();
  const { clock } = useServices();
  const [draft] = useState(() => openDraft({ values, clock }, subject));
  return draft;
}
