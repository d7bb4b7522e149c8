import { useTranslation } from 'react-i18next';
import { useAppState } from '../../context/StoreContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { getLocalDate } from '../../utils/dates';
import { formatDate } from '../../utils/formatting';

/** @returns {{planName: string, expiryText: ?string}} Play reports no expiry */
export function usePlanStatus() {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const isPremium = useAppState(state => state.isPremium);
  const isPlanSuspended = useAppState(state => state.isPlanSuspended);
  const { premiumPlan, premiumExpiresAt } = useAppState(
    state => state.settings,
  );
  if (!isPremium) {
    const key = isPlanSuspended ? 'premium.suspended' : 'premium.free';
    return { planName: t(key), expiryText: null };
  }
  const formatExpiry = () =>
    formatDate(
      getLocalDate(new Date(premiumExpiresAt)),
      'short',
      formatOptions,
    );
  return {
    planName: t(premiumPlan ? `premium.plans.${premiumPlan}` : 'premium.name'),
    expiryText:
      premiumExpiresAt && t('premium.paidUntil', { date: formatExpiry() }),
  };
}
