import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { useEntitlement } from '@/shared/state/useEntitlement';

function describeOffline({ entitlement, entitled }) {
  if (entitled) return 'Offline. Downloads still play, and what you log syncs later.';
  return entitlement?.active
    ? 'Offline for 30 days. Connect for a moment to unlock your classes.'
    : 'Offline. What you log syncs later.';
}

/** What she can't play just now, and why. */
export function AccessNotices({ hasProgram }) {
  const navigation = useNavigation();
  const access = useEntitlement();
  return (
    <>
      <OfflineNotice message={describeOffline(access)} />
      {hasProgram && access.hasLapsed && (
        <Notice
          icon={Lock}
          message="Your plan has ended. Your history and free classes stay open."
          action={{ label: 'See plans', onPress: () => navigation.navigate('Paywall') }}
        />
      )}
    </>
  );
}
