import { useState } from 'react';

/**
 * The selected item of one chart, as the props that the charts take. Under
 * any `scopeKey` but that of the last selection, it is `initialIndex`.
 */
export function useSelection(scopeKey, initialIndex = null) {
  const [selection, setSelection] = useState(null);
  const selectedIndex =
    selection?.scopeKey === scopeKey ? selection.index : initialIndex;
  return {
    selectedIndex,
    onSelect: index => {
      if (index !== selectedIndex) {
        setSelection({ scopeKey, index });
      }
    },
  };
}
