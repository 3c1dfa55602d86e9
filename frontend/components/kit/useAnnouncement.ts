import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks a message as it appears. iOS alone ignores `aria-live`. */
export function useAnnouncement(message: string | undefined | false): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
