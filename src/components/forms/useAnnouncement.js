import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` to a screen reader whenever it changes, unless it is empty. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
