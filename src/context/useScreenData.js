import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from './StoreContext';

/** A read-only view of `store` that follows it only while the screen has focus. */
function createFocusedStore(store, navigation) {
  let state = store.getState();
  return {
    getState: () => state,
    subscribe(onChange) {
      const updateState = () => {
        if (navigation.isFocused()) {
          state = store.getState();
          onChange();
        }
      };
      const unsubscribeFromStore = store.subscribe(updateState);
      const unsubscribeFromFocus = navigation.addListener('focus', updateState);
      updateState();
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
  };
}

/**
 * Selects the named fields of the state, as one object. The object keeps its
 * identity while the screen is hidden, so a hidden screen does no work.
 */
export function useScreenData(...fieldNames) {
  const navigation = useNavigation();
  const store = useAppStore();
  const focusedStore = useMemo(
    () => createFocusedStore(store, navigation),
    [store, navigation],
  );
  return useStore(
    focusedStore,
    useShallow(state =>
      Object.fromEntries(fieldNames.map(name => [name, state[name]])),
    ),
  );
}
