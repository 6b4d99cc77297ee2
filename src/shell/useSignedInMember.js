import { onlineManager } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { hideHistory } from '@/services/device/hideHistory';
import { watchPresence } from '@/services/device/presence';
import { forgetSavedFiles } from '@/services/device/saveFile';
import { reportProblem } from '@/services/reportProblem';
import { useServices } from '@/shared/state/useServices';
import { clearLeftovers, inStoreTurn } from '@/sync/leftovers';
import { loadMemberScripts } from './memberScripts';
import { openMemberData } from './openMemberData';

const SIGNED_OUT = { member: null, memberData: null };

const loadMemberScreens = () => loadMemberScripts().then(() => import('./MemberNavigation'));

/**
 * Her `memberData`, and the `MemberNavigation` that shows it.
 * The data is null when she is signed out, and undefined until both are at hand.
 */
export function useSignedInMember() {
  const services = useServices();
  const { auth, restoringAuth } = services;
  const member = useSyncExternalStore(auth.subscribe, auth.current);
  const [opened, setOpened] = useState(member === null ? SIGNED_OUT : {});
  const [failure, setFailure] = useState(null);

  useLayoutEffect(() => {
    watchPresence();
    restoringAuth.catch(setFailure);
    return onlineManager.subscribe((online) => online && auth.tellServerOfSignOut());
  }, [auth, restoringAuth]);

  useEffect(() => {
    // After the first draw, Welcome waits for this state. Drawn straight from `auth`, React would run its fetches before its first paint.
    if (member === null) setOpened(SIGNED_OUT);
  }, [member]);

  // A plain effect would wait for a blank frame to be painted first.
  useLayoutEffect(() => {
    if (!member) return undefined;
    const opening = inStoreTurn(() => openMemberData(member, services));
    Promise.all([opening, loadMemberScreens()]).then(
      ([memberData, { MemberNavigation }]) => setOpened({ member, memberData, MemberNavigation }),
      setFailure,
    );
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
  return opened.member === member ? opened : {};
}
