import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { Modal, Platform } from 'react-native';
import { createListeners } from '@/lib/listeners';
import { useBackButton } from '../../hooks/useBackButton';

const openIds = [];
const listeners = createListeners();

/**
 * iOS never shows a Modal that opens beside another, only one that opens inside it. So sheets that stand
 * side by side take turns: the newest is shown, and on iOS a frame after the one before it has gone.
 */
function useTurn(isWanted) {
  const id = useId();
  useLayoutEffect(() => {
    if (!isWanted) return undefined;
    openIds.push(id);
    listeners.notify();
    return () => {
      openIds.splice(openIds.indexOf(id), 1);
      listeners.notify();
    };
  }, [id, isWanted]);
  const isNewest = useSyncExternalStore(listeners.subscribe, () => openIds.at(-1) === id);

  const [wasNewest, setWasNewest] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setWasNewest(isNewest));
    return () => cancelAnimationFrame(frame);
  }, [isNewest]);
  return isNewest && (wasNewest || Platform.OS !== 'ios');
}

/** Inside a sheet, the function that tells it whether another sheet covers it. */
const InsideSheet = createContext(null);

/** The layer that a sheet stands on. The device's Back button calls `onClose`. */
export function SheetModal({ title, onClose, children }) {
  const coverParent = useContext(InsideSheet);
  const isNested = Boolean(coverParent);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);

  const isFocused = useIsFocused();
  // A sheet leaves with its screen, unless it opened from behind, as LeaveGuard's question can.
  const [openedBehind] = useState(!isFocused);
  const hasTurn = useTurn(!isNested && (isFocused || openedBehind));
  useBackButton(onClose);

  return (
    <Modal
      visible={isNested || hasTurn}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // In a browser the two are siblings in the page, and the covered one is no longer a dialog.
      aria-hidden={(isCovered && Platform.OS === 'web') || undefined}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <InsideSheet value={setIsCovered}>{children}</InsideSheet>
    </Modal>
  );
}
