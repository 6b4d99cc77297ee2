import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a new message out on phones, whose screen readers ignore the alert role. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
