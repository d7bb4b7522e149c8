import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faStoreSlash } from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useTheme } from '../../../context/ThemeContext';
import { OFFER_HEIGHT_CLASS } from './PlanCard';
import { PlanOffer } from './PlanOffer';
import { StatusCard } from './StatusCard';

const LoadingOffer = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Card
        className={`${OFFER_HEIGHT_CLASS} items-center justify-center gap-3 p-4`}
      >
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText tone="foreground-muted" className="text-center">
          {t('paywall.loading')}
        </AppText>
      </Card>
      <Button label={t('paywall.subscribe')} disabled />
    </>
  );
};

const UnavailableOffer = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <>
      <StatusCard
        icon={faStoreSlash}
        tone="streak"
        title={t('paywall.unavailableTitle')}
        message={t('paywall.unavailableMessage')}
      />
      <Button label={t('paywall.retry')} onPress={onRetry} />
    </>
  );
};

const PendingOffer = ({ onClose }) => {
  const { t } = useTranslation();
  return (
    <>
      <StatusCard
        icon={faHourglassHalf}
        tone="focus"
        title={t('paywall.pendingTitle')}
        message={t('paywall.pendingMessage')}
      />
      <Button label={t('paywall.done')} onPress={onClose} />
    </>
  );
};

/** @param offer a result of useOffer */
export const OfferSection = ({ offer, isRestoring, onClose }) => {
  switch (offer.status) {
    case 'loading':
      return <LoadingOffer />;
    case 'unavailable':
      return <UnavailableOffer onRetry={offer.loadPlans} />;
    case 'pending':
      return <PendingOffer onClose={onClose} />;
    default:
      return <PlanOffer offer={offer} isDisabled={isRestoring} />;
  }
};
