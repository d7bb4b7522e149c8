import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useManageSubscription } from '../../../components/premium/useManageSubscription';
import { usePlanStatus } from '../../../components/premium/usePlanStatus';
import { StatusCard } from './StatusCard';

export const SubscribedSection = ({ onClose }) => {
  const { t } = useTranslation();
  const { planName, expiryText } = usePlanStatus();
  const manageSubscription = useManageSubscription();
  const message = t('paywall.subscribedMessage');
  return (
    <>
      <StatusCard
        icon={faCrown}
        tone="streak"
        title={planName}
        message={expiryText ? `${expiryText}. ${message}` : message}
      />
      <Button label={t('paywall.done')} onPress={onClose} />
      <Button
        label={t('premium.manage')}
        variant="plain"
        size="small"
        className="-mt-1"
        onPress={manageSubscription}
      />
    </>
  );
};
