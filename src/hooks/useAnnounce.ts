import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say each new message, since iOS has no live regions. */
export function useAnnounce(message: string | false | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
