import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { watchPresence } from '@/services/device/presence';
import { reportProblem } from '@/services/reportProblem';
import { useServices } from '@/shared/state/useServices';
import { openMemberData } from './openMemberData';

/** The signed-in member's data; null when signed out, and undefined while the device is being read. */
export function useSignedInMember() {
  const services = useServices();
  const { auth } = services;
  const member = useSyncExternalStore(auth.subscribe, auth.current);
  const [opened, setOpened] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    watchPresence();
    auth.restore().catch(setFailure);
    return onlineManager.subscribe((online) => online && auth.tellServerOfSignOut());
  }, [auth]);

  useEffect(() => {
    if (!member) return undefined;
    const opening = openMemberData(member, services);
    opening.then((data) => setOpened({ member, data }), setFailure);
    return () => {
      opening.then((data) => data.close()).catch(reportProblem);
    };
  }, [member, services]);

  // A store that can't be read is left as it is, and the error boundary offers another try.
  if (failure) throw failure;
  if (!member) return member;
  return opened?.member === member ? opened.data : undefined;
}
