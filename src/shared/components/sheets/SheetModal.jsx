import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { Modal } from 'react-native';
import { createListeners } from '@/lib/listeners';
import { useHardwareBack } from '../../hooks/useHardwareBack';

// iOS never shows a Modal that opens beside another, only one that opens inside it. So sheets that
// stand side by side take turns: the newest is shown, a frame after the one before it has gone.
const openIds = [];
const listeners = createListeners();
let shownId;
let isClearing = false;

function showNewest() {
  if (isClearing || shownId === openIds.at(-1)) return;
  isClearing = Boolean(shownId);
  shownId = isClearing ? undefined : openIds.at(-1);
  listeners.notify();
  if (!isClearing) return;
  requestAnimationFrame(() => {
    isClearing = false;
    showNewest();
  });
}

function useTurn(isWanted) {
  const id = useId();
  useLayoutEffect(() => {
    if (!isWanted) return undefined;
    openIds.push(id);
    showNewest();
    return () => {
      openIds.splice(openIds.indexOf(id), 1);
      showNewest();
    };
  }, [id, isWanted]);
  return useSyncExternalStore(listeners.subscribe, () => shownId === id);
}

const InsideSheet = createContext(false);

/** The layer that a sheet stands on. The device's Back button calls `onClose`. */
export function SheetModal({ title, onClose, children }) {
  const isNested = useContext(InsideSheet);
  const isFocused = useIsFocused();
  // A sheet leaves with its screen, unless it opened from behind, as LeaveGuard's question can.
  const [openedBehind] = useState(!isFocused);
  const hasTurn = useTurn(!isNested && (isFocused || openedBehind));
  useHardwareBack(onClose);

  return (
    <Modal
      visible={isNested || hasTurn}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <InsideSheet value>{children}</InsideSheet>
    </Modal>
  );
}
