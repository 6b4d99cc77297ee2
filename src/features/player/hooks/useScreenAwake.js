import { focusManager } from '@tanstack/react-query';
import { activateKeepAwakeAsync, useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { reportProblem } from '@/services/reportProblem';

const TAG = 'player';

export function useScreenAwake() {
  useKeepAwake(TAG, { suppressDeactivateWarnings: true });
  // A browser drops the lock whenever the page is hidden.
  useEffect(
    () =>
      focusManager.subscribe(
        (isFocused) => isFocused && activateKeepAwakeAsync(TAG).catch(reportProblem),
      ),
    [],
  );
}
