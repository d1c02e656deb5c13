import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `message` on iOS and Android, which ignore the `alert` and `status` roles. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS === 'web') return;
    // Without `queue`, VoiceOver reads only the last of several simultaneous field errors.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
