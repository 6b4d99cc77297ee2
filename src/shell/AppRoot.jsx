import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { MemberDataContext } from '@/shared/state/useMemberData';
import { GUEST_ROUTES } from './guestRoutes';
import { SecondLoadProvider } from './later';
import { Navigation } from './Navigation';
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

export function AppRoot() {
  const { memberData, MemberNavigation } = useSignedInMember();
  const [wantedPath, rememberPath] = useWantedPath(Boolean(memberData));
  if (memberData === undefined) return null;
  return (
    <SecondLoadProvider>
      {memberData ? (
        <MemberDataContext key={memberData.memberId} value={memberData}>
          <QueryClientProvider client={memberData.queryClient}>
            <MemberNavigation wantedPath={wantedPath} />
          </QueryClientProvider>
        </MemberDataContext>
      ) : (
        <Navigation routes={GUEST_ROUTES} onOtherPath={rememberPath} />
      )}
    </SecondLoadProvider>
  );
}
