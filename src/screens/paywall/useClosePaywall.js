import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';

/**
 * Returns `closePaywall`, and calls it once `isFeatureUnlocked`, so that the
 * screen that asked for the feature can continue.
 */
export function useClosePaywall(isFeatureUnlocked) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useShowToast();

  // goBack on an unfocused route would pop the screen below it.
  const closePaywall = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  useEffect(() => {
    if (isFeatureUnlocked && isFocused) {
      showToast({ message: t('paywall.unlocked') });
      closePaywall();
    }
  }, [closePaywall, isFeatureUnlocked, isFocused, showToast, t]);

  return closePaywall;
}
