import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { Keyboard } from 'react-native';
import { useAppStore } from '../../context/StoreContext';
import { isFeatureAllowed } from '../../domain/premium/limits';

function isPaywallOpen(container) {
  return container.getRootState().routes.some(({ name }) => name === 'Paywall');
}

function waitForPaywallToClose(container) {
  return new Promise(resolve => {
    const unsubscribe = container.addListener('state', () => {
      if (!isPaywallOpen(container)) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/**
 * Returns `requestFeature(feature)`, which resolves to whether the caller may
 * continue. For a locked feature it opens the paywall and waits for it to close,
 * so the caller continues with its draft after a purchase.
 */
export function useFeatureGate() {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const store = useAppStore();
  return useCallback(
    async feature => {
      if (isFeatureAllowed(feature, store.getState())) {
        return true;
      }
      // A repeated request must not continue a second time.
      if (isPaywallOpen(container)) {
        return false;
      }
      Keyboard.dismiss();
      navigation.navigate('Paywall', { feature });
      await waitForPaywallToClose(container);
      return (
        navigation.isFocused() && isFeatureAllowed(feature, store.getState())
      );
    },
    [container, navigation, store],
  );
}
