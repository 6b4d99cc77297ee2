import { useNavigation } from '@react-navigation/native';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { ReadableError } from '@/lib/ReadableError';
import { downloadsCopy } from '@/shared/copy/downloads';
import { useAction } from '@/shared/hooks/useAction';
import { ENTITLEMENT_PATH, useEntitlement } from '@/shared/state/useEntitlement';
import { useDownloadShelf } from './useDownloadShelf';

/** An action that puts the classes in line, in order, or opens the Paywall if she has no plan. */
export function useStartDownloads(classIds) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const shelf = useDownloadShelf();
  const { entitlement } = useEntitlement();

  return useAction(async () => {
    if (entitlement?.active === false) {
      navigation.navigate('Paywall');
      return;
    }
    if (!onlineManager.isOnline()) throw new ReadableError(downloadsCopy.needsConnection);
    try {
      for (const classId of classIds) await shelf.add(classId);
    } catch (error) {
      if (error.code !== 'plan_needed') throw error;
      // Her plan has ended since the last check.
      queryClient.invalidateQueries({ queryKey: [ENTITLEMENT_PATH] });
      navigation.navigate('Paywall');
    }
  });
}
