import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say `message`. Only browsers announce `role="alert"` by itself. */
export function useAnnouncement(message: unknown): void {
  useEffect(() => {
    if (message && typeof message === 'string') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
