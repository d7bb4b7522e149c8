import { faCirclePause } from '@fortawesome/free-solid-svg-icons/faCirclePause';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faStoreSlash } from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useManageSubscription } from '../../../components/premium/useManageSubscription';
import { useAppState } from '../../../context/StoreContext';
import { usePurchase } from '../usePurchase';
import { PlanOffer } from './PlanOffer';
import { StatusCard } from './StatusCard';
import { SubscribedSection } from './SubscribedSection';

const WaitingStatus = ({ message }) => {
  const { t } = useTranslation();
  const isPremium = useAppState(state => state.isPremium);
  return (
    <>
      <StatusCard title={t('paywall.waiting')} message={message} />
      <Button
        label={t(isPremium ? 'paywall.switchPlan' : 'paywall.subscribe')}
        disabled
      />
    </>
  );
};

const UnavailableStatus = ({ message, onRetry }) => {
  const { t } = useTranslation();
  return (
    <>
      <StatusCard
        icon={faStoreSlash}
        tone="streak"
        title={t('premium.unavailable')}
        message={message}
      />
      <Button label={t('paywall.retry')} onPress={onRetry} />
    </>
  );
};

const PendingStatus = ({ period, onClose }) => {
  const { t } = useTranslation();
  const plan = t(`premium.plans.${period}`);
  return (
    <>
      <StatusCard
        icon={faHourglassHalf}
        tone="focus"
        title={t('premium.pending')}
        message={t('paywall.pendingMessage', { plan })}
      />
      <Button label={t('paywall.done')} onPress={onClose} />
    </>
  );
};

const SuspendedStatus = () => {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();
  return (
    <>
      <StatusCard
        icon={faCirclePause}
        tone="streak"
        title={t('premium.suspended')}
        message={t('paywall.suspendedMessage')}
      />
      <Button label={t('premium.manage')} onPress={manageSubscription} />
    </>
  );
};

/**
 * The states that rule out a purchase come first, so no button can start a second one.
 * @param catalog a result of usePlans
 */
export const OfferSection = ({ catalog, isRestoring, onClose }) => {
  const { t } = useTranslation();
  const isPremium = useAppState(state => state.isPremium);
  const isPurchasing = useAppState(state => state.isPurchasing);
  const isPlanSuspended = useAppState(state => state.isPlanSuspended);
  const pendingPeriod = useAppState(
    state => state.settings.premiumPendingPurchase?.plan,
  );
  const { purchasePlan, failureMessage, clearFailure } = usePurchase();
  // Held here, so that a cancelled or failed purchase returns to the same plan.
  const [selectedPlanId, setSelectedPlanId] = useState(null);

  if (isPurchasing) {
    return <WaitingStatus message={t('paywall.purchasing')} />;
  }
  if (pendingPeriod) {
    return <PendingStatus period={pendingPeriod} onClose={onClose} />;
  }
  if (isPlanSuspended && !isPremium) {
    return <SuspendedStatus />;
  }
  if (failureMessage) {
    return (
      <UnavailableStatus message={failureMessage} onRetry={clearFailure} />
    );
  }
  if (isPremium) {
    return (
      <SubscribedSection
        catalog={catalog}
        onSwitch={purchasePlan}
        onClose={onClose}
      />
    );
  }
  if (catalog.isLoading) {
    return <WaitingStatus message={t('paywall.loading')} />;
  }
  if (catalog.plans.length === 0) {
    const context = catalog.isNetworkError ? 'network' : undefined;
    return (
      <UnavailableStatus
        message={t('paywall.loadFailed', { context })}
        onRetry={catalog.loadPlans}
      />
    );
  }
  return (
    <PlanOffer
      plans={catalog.plans}
      selectedPlanId={selectedPlanId}
      isDisabled={isRestoring}
      onSelect={setSelectedPlanId}
      onSubscribe={purchasePlan}
    />
  );
};
