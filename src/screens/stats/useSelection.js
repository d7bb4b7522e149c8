import { useState } from 'react';

/**
 * The selected item of one chart, as the props that the charts take. A change
 * of `scopeKey` clears the selection.
 */
export function useSelection(scopeKey) {
  const [selection, setSelection] = useState({ scopeKey, index: null });
  const isCurrent = selection.scopeKey === scopeKey;
  if (!isCurrent) {
    setSelection({ scopeKey, index: null });
  }
  const selectedIndex = isCurrent ? selection.index : null;
  return {
    selectedIndex,
    onSelect: index => {
      if (index !== selectedIndex) {
        setSelection({ scopeKey, index });
      }
    },
  };
}
