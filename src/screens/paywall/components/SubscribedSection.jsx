import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ManageSubscriptionRow } from '../../../components/premium/ManageSubscriptionRow';
import { usePlanStatus } from '../../../components/premium/usePlanStatus';
import { RowGroup } from '../../../components/RowGroup';
import { useAppState } from '../../../context/StoreContext';
import { StatusCard } from './StatusCard';

/** Offers the other plan. The store's own sheet confirms the switch and its date. */
const SwitchPlanRow = ({ catalog, onSwitch }) => {
  const { t } = useTranslation();
  const currentPeriod = useAppState(state => state.settings.premiumPlan);
  const plan = catalog.plans.find(({ period }) => period !== currentPeriod);
  if (!plan) {
    return (
      <ListRow
        icon={faRightLeft}
        label={t('paywall.switchPlan')}
        caption={t(
          catalog.isLoading ? 'paywall.waiting' : 'premium.unavailable',
        )}
        disabled={catalog.isLoading}
        onPress={catalog.loadPlans}
      />
    );
  }
  const { name, unit } = t(`paywall.periods.${plan.period}`, {
    returnObjects: true,
  });
  return (
    <ListRow
      icon={faRightLeft}
      label={t('paywall.switchTo', { period: name })}
      caption={t('paywall.price', { price: plan.priceText, unit })}
      onPress={() => onSwitch(plan)}
    />
  );
};

export const SubscribedSection = ({ catalog, onSwitch, onClose }) => {
  const { t } = useTranslation();
  const { planName, expiryText } = usePlanStatus();
  const message = t('paywall.subscribedMessage');
  return (
    <>
      <StatusCard
        icon={faCrown}
        tone="streak"
        title={planName}
        message={expiryText ? `${expiryText}. ${message}` : message}
      />
      <RowGroup>
        <SwitchPlanRow catalog={catalog} onSwitch={onSwitch} />
        <ManageSubscriptionRow />
      </RowGroup>
      <Button label={t('paywall.done')} onPress={onClose} />
    </>
  );
};
