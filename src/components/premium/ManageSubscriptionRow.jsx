import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faCreditCard } from '@fortawesome/free-solid-svg-icons/faCreditCard';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { useManageSubscription } from './useManageSubscription';

export const ManageSubscriptionRow = () => {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();
  return (
    <ListRow
      icon={faCreditCard}
      label={t('premium.manage')}
      accessory={
        <Icon icon={faArrowUpRightFromSquare} size={12} tone="outline" />
      }
      hasChevron={false}
      onPress={manageSubscription}
    />
  );
};
