import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { hideHistory } from '@/services/device/hideHistory';
import { watchPresence } from '@/services/device/presence';
import { forgetSavedFiles } from '@/services/device/saveFile';
import { reportProblem } from '@/services/reportProblem';
import { useServices } from '@/shared/state/useServices';
import { clearLeftovers, inStoreTurn } from '@/sync/leftovers';
import { openMemberData } from './openMemberData';

/** The signed-in member's data; null when signed out, and undefined while the device is being read. */
export function useSignedInMember() {
  const services = useServices();
  const { auth } = services;
  const member = useSyncExternalStore(auth.subscribe, auth.current);
  const [opened, setOpened] = useState({});
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    watchPresence();
    auth.restore().catch(setFailure);
    return onlineManager.subscribe((online) => online && auth.tellServerOfSignOut());
  }, [auth]);

  useEffect(() => {
    // Welcome waits for this state. Drawn straight from `auth`, React would run its fetches before its first paint.
    if (member === null) setOpened({ member, data: null });
    if (!member) return undefined;
    const opening = inStoreTurn(() => openMemberData(member, services));
    opening.then((data) => setOpened({ member, data }), setFailure);
    return () => {
      inStoreTurn(async () => (await opening).close()).catch(reportProblem);
      hideHistory();
      forgetSavedFiles();
    };
  }, [member, services]);

  useEffect(() => {
    if (member === undefined) return undefined;
    const clear = () => clearLeftovers(auth).catch(reportProblem);
    clear();
    return onlineManager.subscribe((online) => online && clear());
  }, [member, auth]);

  // A store that can't be read is left as it is, and the error boundary offers another try.
  if (failure) throw failure;
  return opened.member === member ? opened.data : undefined;
}
