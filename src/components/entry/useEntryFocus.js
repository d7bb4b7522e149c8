import { useCallback, useRef } from 'react';

/** Refs for a TaskList and its QuickEntryBar, and `focusEntry(exampleText?)` for both. */
export function useEntryFocus() {
  const listRef = useRef(null);
  const entryRef = useRef(null);
  const focusEntry = useCallback(exampleText => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    // A tab that was hidden attaches its views on the next frame.
    requestAnimationFrame(() => entryRef.current?.focusInput(exampleText));
  }, []);
  return { listRef, entryRef, focusEntry };
}
