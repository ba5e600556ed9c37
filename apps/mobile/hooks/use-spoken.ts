import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a message out when it appears. On phones the alert role alone announces nothing. */
export function useSpoken(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
