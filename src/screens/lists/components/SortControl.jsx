import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';

const SORT_ORDERS = ['dueDate', 'priority'];

export const SortControl = ({ sortOrder, onChange }) => {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('lists.sortBy')}
      options={SORT_ORDERS.map(value => ({
        value,
        label: t(`lists.sortOrders.${value}`),
      }))}
      value={sortOrder}
      onChange={onChange}
    />
  );
};
