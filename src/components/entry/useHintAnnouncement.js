import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

export const TYPING_PAUSE_MS = 1000;

/**
 * Announces `hint` once `text` has been unchanged for TYPING_PAUSE_MS, so that
 * it never interrupts the echo of a key or reports a half-typed word. A `hint`
 * that equals the last announced one is not repeated.
 */
export function useHintAnnouncement(hint, text) {
  const announcedHint = useRef('');
  useEffect(() => {
    if (hint === '' || hint === announcedHint.current) {
      announcedHint.current = hint;
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      announcedHint.current = hint;
      AccessibilityInfo.announceForAccessibility(hint);
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timeoutId);
  }, [hint, text]);
}
