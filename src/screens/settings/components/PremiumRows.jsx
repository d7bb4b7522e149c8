import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ManageSubscriptionRow } from '../../../components/premium/ManageSubscriptionRow';
import { usePlanStatus } from '../../../components/premium/usePlanStatus';
import { useRestorePurchases } from '../../../components/premium/useRestorePurchases';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppState } from '../../../context/StoreContext';
import { ActionRow } from './ActionRow';

export const PremiumRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planName, expiryText } = usePlanStatus();
  const isPending = useAppState(state =>
    Boolean(state.settings.premiumPendingPurchase),
  );
  const isPremium = useAppState(state => state.isPremium);
  const { isRestoring, restorePurchases } = useRestorePurchases();

  return (
    <>
      <SectionHeader title={t('premium.name')} detail={expiryText} />
      <RowGroup>
        <ListRow
          icon={faCrown}
          iconTone="streak"
          label={t('premium.plan')}
          value={isPending && !isPremium ? t('premium.pending') : planName}
          caption={
            isPending && isPremium ? t('premium.switchPending') : undefined
          }
          onPress={() => navigation.navigate('Paywall')}
        />
        <ActionRow
          icon={faRotateRight}
          label={t('premium.restore')}
          hasChevron={false}
          isBusy={isRestoring}
          onPress={restorePurchases}
        />
        {/* Also on the free plan: a subscription whose payment failed is cancelled there. */}
        <ManageSubscriptionRow />
      </RowGroup>
    </>
  );
};
