import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAppState } from './StoreContext';

/**
 * Selects the named fields of the state, as one object. The object keeps its
 * identity while the screen is hidden, so a hidden screen does no work.
 */
export function useScreenData(...fieldNames) {
  const isFocused = useIsFocused();
  const visibleState = useRef(null);
  return useAppState(
    useShallow(state => {
      if (isFocused || visibleState.current === null) {
        visibleState.current = state;
      }
      return Object.fromEntries(
        fieldNames.map(name => [name, visibleState.current[name]]),
      );
    }),
  );
}
