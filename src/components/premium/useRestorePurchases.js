import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';

function getInactiveMessageKey({ isPlanSuspended, settings }) {
  if (isPlanSuspended) {
    return 'premium.restoreSuspended';
  }
  return settings.premiumPendingPurchase
    ? 'premium.restorePending'
    : 'premium.nothingToRestore';
}

/** `restorePurchases` reports its outcome in a toast, unless the user cancels. */
export function useRestorePurchases() {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useShowToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases() {
    setIsRestoring(true);
    const { active, outcome, error, isNetworkError } =
      await store.actions.restorePurchases();
    setIsRestoring(false);
    // AppNotices reports the only other error, a failed write.
    if (error === 'billingUnavailable') {
      const context = isNetworkError ? 'network' : undefined;
      showToast({
        message: t('premium.restoreFailed', { context }),
        isError: true,
      });
    } else if (!error && outcome !== 'cancelled') {
      const key = active
        ? 'premium.restored'
        : getInactiveMessageKey(store.getState());
      showToast({ message: t(key), isError: !active });
    }
  }

  return { isRestoring, restorePurchases };
}
