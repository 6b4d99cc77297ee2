import { useDownloadUpkeep } from '@/features/downloads/hooks/useDownloadShelf';
import { useLiveAlertUpkeep } from '@/features/live/hooks/useLiveAlerts';
import { useChatConnection } from '@/features/messages/hooks/useChatConnection';
import { usePlanUpkeep } from '@/features/paywall/hooks/usePlanUpkeep';
import { useOpeningUpkeep } from '@/features/player/hooks/useOpeningUpkeep';
import { useTrainingReminders } from '@/features/reminders/hooks/useTrainingReminders';
import { useMoves } from '@/shared/state/useCatalog';

/** What runs for as long as she is signed in, whichever screen is open. */
export function BackgroundWork() {
  usePlanUpkeep();
  // Fetched at launch, so that the moves are on the device when the network isn't there.
  useMoves();
  useDownloadUpkeep();
  useOpeningUpkeep();
  useChatConnection();
  useTrainingReminders();
  useLiveAlertUpkeep();
  return null;
}
