import { useDownloadUpkeep } from '@/features/downloads';
import { useLiveAlertUpkeep } from '@/features/live/hooks/useLiveAlerts';
import { useChatConnection } from '@/features/messages';
import { usePlanUpkeep } from '@/features/paywall';
import { useTrainingReminders } from '@/features/settings';
import { useMoves } from '@/shared/state/useCatalog';

/** What runs for as long as she is signed in, whichever screen is open. */
export function BackgroundWork() {
  usePlanUpkeep();
  // Fetched at launch, so that the moves are on the device when the network isn't there.
  useMoves();
  useDownloadUpkeep();
  useChatConnection();
  useTrainingReminders();
  useLiveAlertUpkeep();
  return null;
}
