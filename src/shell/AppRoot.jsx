import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { MemberDataContext } from '@/shared/state/useMemberData';
import { useSecondLoad } from './later';
import { MemberNavigation } from './MemberNavigation';
import { Navigation } from './Navigation';
import { GUEST_ROUTES } from './routes';
import { useSignedInMember } from './useSignedInMember';

/** `[path, remember]` for a link that she followed while signed out, to be opened once she is in. */
function useWantedPath(isSignedIn) {
  const wanted = useRef(null);
  const remember = useCallback((path) => {
    wanted.current = path;
  }, []);
  // The address that one member signs out at is no link for the next.
  useEffect(() => (isSignedIn ? () => remember(null) : undefined), [isSignedIn, remember]);
  return [wanted.current, remember];
}

function GuestNavigation(props) {
  // Fetched while she reads Welcome, so that the sign-up form is there when she taps.
  useSecondLoad();
  return <Navigation routes={GUEST_ROUTES} {...props} />;
}

export function AppRoot() {
  const memberData = useSignedInMember();
  const [wantedPath, rememberPath] = useWantedPath(Boolean(memberData));
  if (memberData === undefined) return null;
  if (memberData === null) return <GuestNavigation onOtherPath={rememberPath} />;
  return (
    <MemberDataContext key={memberData.memberId} value={memberData}>
      <QueryClientProvider client={memberData.queryClient}>
        <MemberNavigation wantedPath={wantedPath} />
      </QueryClientProvider>
    </MemberDataContext>
  );
}
