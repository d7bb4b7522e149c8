import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';

const RANGES = ['7d', '30d', '12m'];

export const RangeControl = ({ range, isRangeLocked, onChange }) => {
  const { t } = useTranslation();
  const options = RANGES.map(value => {
    const label = t(`stats.ranges.${value}`);
    const accessibilityLabel = t('stats.lockedRange', { range: label });
    return isRangeLocked(value)
      ? { value, label, icon: faLock, accessibilityLabel }
      : { value, label };
  });
  return (
    <SegmentedControl
      label={t('stats.range')}
      options={options}
      value={range}
      onChange={onChange}
    />
  );
};
