import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useRestorePurchases } from '../../components/hooks/useRestorePurchases';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppState } from '../../context/StoreContext';
import { BenefitList } from './components/BenefitList';
import { Headline } from './components/Headline';
import { LegalLinks } from './components/LegalLinks';
import { OfferSection } from './components/OfferSection';
import { PaywallHeader } from './components/PaywallHeader';
import { SubscribedSection } from './components/SubscribedSection';
import { useClosePaywall } from './useClosePaywall';
import { useOffer } from './useOffer';

/** `route.params.feature` is the locked feature that opened it, if any. */
export const PaywallScreen = ({ route }) => {
  const { t } = useTranslation();
  const feature = route.params?.feature;
  const isPremium = useAppState(state => state.isPremium);
  const offer = useOffer();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const closePaywall = useClosePaywall(isPremium && feature !== undefined);

  const header = (
    <PaywallHeader onClose={closePaywall}>
      {!isPremium && (
        <Button
          label={t('paywall.restore')}
          variant="plain"
          size="small"
          isBusy={isRestoring}
          disabled={['loading', 'purchasing'].includes(offer.status)}
          onPress={restorePurchases}
        />
      )}
    </PaywallHeader>
  );

  return (
    <ScrollScreen header={header}>
      <View className="gap-3">
        <Headline reason={isPremium ? 'subscribed' : (feature ?? 'general')} />
        <BenefitList />
        {isPremium ? (
          <SubscribedSection onClose={closePaywall} />
        ) : (
          <OfferSection
            offer={offer}
            isRestoring={isRestoring}
            onClose={closePaywall}
          />
        )}
      </View>
      <LegalLinks />
    </ScrollScreen>
  );
};
