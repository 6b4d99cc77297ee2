import { useDownloadUpkeep } from '@/features/downloads/hooks/useDownloadShelf';
import { useLiveAlertUpkeep } from '@/features/live/hooks/useLiveAlerts';
import { useChatConnection } from '@/features/messages/hooks/useChatConnection';
import { usePlanUpkeep } from '@/features/paywall/hooks/usePlanUpkeep';
import { useOpeningUpkeep } from '@/features/player/hooks/useOpeningUpkeep';
import {
  useAlertsEndAtSignOut,
  useTrainingReminders,
} from '@/features/reminders/hooks/useTrainingReminders';
import { canAlertWhenClosed } from '@/services/device/alerts';
import { useAgenda } from '@/shared/state/useAgenda';
import { useMoves } from '@/shared/state/useCatalog';

function TrainingReminders() {
  useTrainingReminders(useAgenda());
  return null;
}

/** What runs for as long as she is signed in, whichever screen is open. */
export function BackgroundWork() {
  usePlanUpkeep();
  // Fetched at launch, so that the moves are on the device when the network isn't there.
  useMoves();
  useDownloadUpkeep();
  useOpeningUpkeep();
  useChatConnection();
  useAlertsEndAtSignOut();
  useLiveAlertUpkeep();
  return canAlertWhenClosed && <TrainingReminders />;
}
