import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useManageSubscription } from '../../components/premium/useManageSubscription';
import { useAppState, useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';

/**
 * Buys a plan, or switches to it. A purchase can outlive the paywall, so its
 * result goes to a toast when this screen is no longer focused.
 */
export function usePurchase() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const showToast = useShowToast();
  const manageSubscription = useManageSubscription();
  const currentPeriod = useAppState(
    ({ isPremium, settings }) => isPremium && settings.premiumPlan,
  );
  const [failure, setFailure] = useState(null);

  function reportFailure({ period }, isNetworkError) {
    const context = isNetworkError ? 'network' : undefined;
    const message = t('paywall.purchaseFailed', { context });
    setFailure({ period, message });
    if (!navigation.isFocused()) {
      showToast({
        message: `${t('premium.unavailable')}. ${message}`,
        isError: true,
      });
    }
  }

  function reportSuccess({ period }) {
    // The App Store defers a downgrade to the next renewal.
    if (store.getState().settings.premiumPlan !== period) {
      const plan = t(`premium.plans.${period}`);
      showToast({ message: t('paywall.switchDeferred', { plan }) });
    } else if (!navigation.isFocused()) {
      showToast({ message: t('paywall.unlocked') });
    }
  }

  async function purchasePlan(plan) {
    const { outcome, error, isNetworkError } = await store.actions.purchasePlan(
      plan.id,
    );
    if (error === 'billingUnavailable') {
      reportFailure(plan, isNetworkError);
    } else if (outcome === 'suspended') {
      manageSubscription();
    } else if (outcome === 'purchased' && !error) {
      reportSuccess(plan);
    }
  }

  return {
    purchasePlan,
    // The store can still confirm a purchase whose request failed.
    failureMessage:
      failure?.period === currentPeriod ? undefined : failure?.message,
    clearFailure: () => setFailure(null),
  };
}
