import { useDownloadUpkeep } from '@/features/downloads';
import { useChatConnection } from '@/features/messages';
import { useTrainingReminders } from '@/features/settings';
import { useMoves } from '@/shared/state/useCatalog';
import { useEntitlement } from '@/shared/state/useEntitlement';

/** What runs for as long as she is signed in, whichever screen is open. */
export function BackgroundWork() {
  // Both are fetched at launch, so that they are on the device when the network isn't there.
  useEntitlement();
  useMoves();
  useDownloadUpkeep();
  useChatConnection();
  useTrainingReminders();
  return null;
}
