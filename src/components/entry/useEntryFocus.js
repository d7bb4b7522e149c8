import { useCallback, useRef } from 'react';

/** Refs for a TaskList and its QuickEntryBar, and `focusEntry(text?)` for both. */
export function useEntryFocus() {
  const listRef = useRef(null);
  const entryRef = useRef(null);
  const focusEntry = useCallback(text => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    // A tab that was hidden attaches its views on the next frame.
    requestAnimationFrame(() => entryRef.current?.focusInput(text));
  }, []);
  return { listRef, entryRef, focusEntry };
}
