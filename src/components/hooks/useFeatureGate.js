import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useAppStore } from '../../context/StoreContext';
import { isFeatureAllowed } from '../../domain/premium/limits';

function waitForScreenFocus(navigation) {
  return new Promise(resolve => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Returns `requestFeature(feature)`. When the feature is locked, it opens the
 * paywall and waits for it to close. It resolves to whether the feature is
 * allowed, so the caller continues with its draft after a purchase.
 */
export function useFeatureGate() {
  const navigation = useNavigation();
  const store = useAppStore();
  return useCallback(
    async feature => {
      if (!isFeatureAllowed(feature, store.getState())) {
        Keyboard.dismiss();
        navigation.navigate('Paywall', { feature });
        await waitForScreenFocus(navigation);
      }
      return isFeatureAllowed(feature, store.getState());
    },
    [navigation, store],
  );
}
