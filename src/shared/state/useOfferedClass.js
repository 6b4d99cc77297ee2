import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { createListeners } from '@/lib/listeners';

const NONE = {};

const listeners = createListeners();
let offers = [];

function setOffers(next) {
  offers = next;
  listeners.notify();
}

/** Says that one tap on this screen would play the class from `startSec`. */
export function useOfferClass(classId, startSec) {
  useFocusEffect(
    useCallback(() => {
      const offer = { classId, startSec };
      setOffers([...offers, offer]);
      return () => setOffers(offers.filter((other) => other !== offer));
    }, [classId, startSec]),
  );
}

/** The `{classId, startSec}` that the open screen offered last. Both are missing if it offers none. */
export const useOfferedClass = () =>
  useSyncExternalStore(listeners.subscribe, () => offers.at(-1) ?? NONE);
