import {
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { Keyboard } from 'react-native';
import { useAppStore } from '../../context/StoreContext';
import { isFeatureAllowed } from '../../domain/premium/limits';

function getTopRoute(container) {
  return container.getRootState().routes.at(-1);
}

function waitForRouteRemoval(container, routeKey) {
  return new Promise(resolve => {
    const unsubscribe = container.addListener('state', () => {
      const { routes } = container.getRootState();
      if (!routes.some(({ key }) => key === routeKey)) {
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
      // Only the request that opened the top paywall continues, so a draft is saved once.
      if (getTopRoute(container).name === 'Paywall') {
        return false;
      }
      Keyboard.dismiss();
      // A notification can open the editor above another paywall, which keeps its own request.
      navigation.dispatch(StackActions.push('Paywall', { feature }));
      await waitForRouteRemoval(container, getTopRoute(container).key);
      return (
        navigation.isFocused() && isFeatureAllowed(feature, store.getState())
      );
    },
    [container, navigation, store],
  );
}
