import { QueryClientProvider } from '@tanstack/react-query';
import { MemberDataContext } from '@/shared/state/useMemberData';
import { MemberNavigation } from './MemberNavigation';
import { Navigation } from './Navigation';
import { GUEST_ROUTES } from './routes';
import { useSignedInMember } from './useSignedInMember';
import { useWantedPath } from './useWantedPath';

export function AppRoot() {
  const memberData = useSignedInMember();
  const [wantedPath, rememberPath] = useWantedPath(Boolean(memberData));
  if (memberData === undefined) return null;
  if (memberData === null) return <Navigation routes={GUEST_ROUTES} onOtherPath={rememberPath} />;
  return (
    <MemberDataContext key={memberData.memberId} value={memberData}>
      <QueryClientProvider client={memberData.queryClient}>
        <MemberNavigation wantedPath={wantedPath} />
      </QueryClientProvider>
    </MemberDataContext>
  );
}
