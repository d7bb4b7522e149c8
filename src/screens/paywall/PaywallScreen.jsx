import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useRestorePurchases } from '../../components/premium/useRestorePurchases';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useAppState } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { BenefitList } from './components/BenefitList';
import { Headline } from './components/Headline';
import { LegalLinks } from './components/LegalLinks';
import { OfferSection } from './components/OfferSection';
import { usePlans } from './usePlans';

// A shorter window drops the logo, to keep the price and the terms in view.
const MIN_REGULAR_HEIGHT = 740;
// A taller window centres a page of this height.
const MAX_PAGE_HEIGHT = 844;

/** Closing resolves the `requestFeature` call that opened the paywall. */
function useCloseWhenUnlocked(isFeatureUnlocked, navigation) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // goBack on an unfocused route would pop the screen below it.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFeatureUnlocked && isFocused) {
      showToast({ message: t('paywall.unlocked') });
      navigation.goBack();
    }
  }, [isFeatureUnlocked, isFocused, navigation, showToast, t]);
}

/** `route.params.feature` is the locked feature that opened it, if any. */
export const PaywallScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const feature = route.params?.feature;
  const isPremium = useAppState(state => state.isPremium);
  const isPurchasing = useAppState(state => state.isPurchasing);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  // Centring the content itself would move it whenever the offer's state changes.
  const paddingTop = Math.max(0, (height - MAX_PAGE_HEIGHT * fontScale) / 2);
  const catalog = usePlans();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const closePaywall = () => navigation.goBack();
  useCloseWhenUnlocked(isPremium && feature !== undefined, navigation);

  const header = (
    <View className="w-full max-w-content flex-row items-center justify-between self-center pb-1 pl-gutter pr-1 pt-4">
      <IconButton
        icon={faXmark}
        label={t('common.close')}
        onPress={closePaywall}
      />
      {!isPremium && (
        <Button
          label={t('paywall.restore')}
          variant="plain"
          size="small"
          isBusy={isRestoring}
          disabled={catalog.isLoading || isPurchasing}
          onPress={restorePurchases}
        />
      )}
    </View>
  );

  return (
    <ScrollScreen header={header}>
      <View className="gap-3" style={{ paddingTop }}>
        <Headline
          reason={isPremium ? 'subscribed' : (feature ?? 'general')}
          isCompact={isCompact}
        />
        <BenefitList isCompact={isCompact || isPremium} />
        <OfferSection
          catalog={catalog}
          isRestoring={isRestoring}
          onClose={closePaywall}
        />
      </View>
      <LegalLinks />
    </ScrollScreen>
  );
};
