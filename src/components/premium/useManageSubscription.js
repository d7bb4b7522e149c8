import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';

/** Returns a function that opens the store's page for cancelling or changing the plan. */
export function useManageSubscription() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showToast = useShowToast();
  return () =>
    billing
      .openManagement()
      .catch(() =>
        showToast({ message: t('premium.storeUnavailable'), isError: true }),
      );
}
