import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from './StoreContext';

/**
 * Selects the named fields of the state, as one object. The object keeps its
 * identity while the screen is hidden, so a hidden screen does no work.
 */
export function useScreenData(...fieldNames) {
  const navigation = useNavigation();
  const store = useAppStore();
  const visibleState = useRef(store.getState());
  const selectFields = useShallow(state =>
    Object.fromEntries(fieldNames.map(name => [name, state[name]])),
  );

  const subscribeToChanges = useCallback(
    onChange => {
      const unsubscribeFromStore = store.subscribe(onChange);
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribeToChanges, () => {
    if (navigation.isFocused()) {
      visibleState.current = store.getState();
    }
    return selectFields(visibleState.current);
  });
}
