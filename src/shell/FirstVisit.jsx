import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportProblem } from '@/services/reportProblem';
import { Spinner } from '@/shared/components/status/Spinner';
import { ENTITLEMENT_PATH, useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { colors } from '@/shared/theme';

const PATIENCE_MS = 4000;

/** On a device that is new to her, waits a moment for her plan and history, or all would look locked and empty. */
export function FirstVisit({ children }) {
  const { queryClient, sync } = useMemberData();
  const { entitlement } = useEntitlement();
  const [isWaiting, setIsWaiting] = useState(!entitlement && onlineManager.isOnline());

  useEffect(() => {
    if (!isWaiting) return undefined;
    const goOn = () => setIsWaiting(false);
    const check = queryClient.refetchQueries(
      { queryKey: [ENTITLEMENT_PATH] },
      { cancelRefetch: false },
    );
    Promise.all([check, sync().catch(reportProblem)]).then(goOn);
    const timer = setTimeout(goOn, PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, queryClient, sync]);

  if (!isWaiting) return children;
  return (
    <View style={styles.screen}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
