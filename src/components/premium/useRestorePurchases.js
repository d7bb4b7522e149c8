import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';

/** `restorePurchases` reports its outcome in a toast. */
export function useRestorePurchases() {
  const { t } = useTranslation();
  const actions = useActions();
  const showToast = useShowToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases() {
    setIsRestoring(true);
    const { active, error } = await actions.restorePurchases();
    setIsRestoring(false);
    // AppNotices reports the only other error, a failed write.
    if (error === 'storeUnavailable') {
      showToast({ message: t('premium.storeUnavailable'), isError: true });
    } else if (!error) {
      const key = active ? 'premium.restored' : 'premium.nothingToRestore';
      showToast({ message: t(key), isError: !active });
    }
  }

  return { isRestoring, restorePurchases };
}
