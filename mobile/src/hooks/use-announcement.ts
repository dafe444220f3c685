import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message: string): void {
  // Without `queue`, which only iOS has, each announcement interrupts the previous one.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/**
 * Makes screen readers speak `message` when it appears or changes. This replaces `aria-live`,
 * which iOS ignores on every view and Android ignores on Text.
 */
export function useAnnouncement(message: string | undefined, { skipsInitial = false } = {}): void {
  const previousMessageRef = useRef(skipsInitial ? message : undefined);

  useEffect(() => {
    if (message && message !== previousMessageRef.current) announceMessage(message);
    previousMessageRef.current = message;
  }, [message]);
}
