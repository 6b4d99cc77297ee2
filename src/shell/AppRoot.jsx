import { QueryClientProvider } from '@tanstack/react-query';
import { MemberDataContext } from '@/shared/state/useMemberData';
import { MemberNavigation } from './MemberNavigation';
import { Navigation } from './Navigation';
import { GUEST_ROUTES } from './routes';
import { useSignedInMember } from './useSignedInMember';

export function AppRoot() {
  const memberData = useSignedInMember();
  if (memberData === undefined) return null;
  if (memberData === null) return <Navigation routes={GUEST_ROUTES} />;
  return (
    <MemberDataContext key={memberData.memberId} value={memberData}>
      <QueryClientProvider client={memberData.queryClient}>
        <MemberNavigation />
      </QueryClientProvider>
    </MemberDataContext>
  );
}
