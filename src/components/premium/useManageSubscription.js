import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { logError } from '../../utils/logError';

/** Returns a function that opens the store's subscription page. */
export function useManageSubscription() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showToast = useShowToast();
  return () =>
    billing.openManagement().catch(cause => {
      logError('openManagement', cause);
      showToast({ message: t('premium.manageFailed'), isError: true });
    });
}
