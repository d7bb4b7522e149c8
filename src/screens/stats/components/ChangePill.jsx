import { faArrowTrendDown } from '@fortawesome/free-solid-svg-icons/faArrowTrendDown';
import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { faEquals } from '@fortawesome/free-solid-svg-icons/faEquals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { formatCount } from '../../../utils/formatting';

const DIRECTION_BY_SIGN = {
  1: { name: 'up', icon: faArrowTrendUp },
  0: { name: 'same', icon: faEquals },
  '-1': { name: 'down', icon: faArrowTrendDown },
};

/**
 * A rise takes `tone`; a decline is grey, never red. A null `change` renders
 * nothing. `amount` is the size of the change, a percentage by default.
 */
export const ChangePill = ({
  change,
  tone = 'primary',
  amount = `${formatCount(Math.abs(change))}%`,
  label = amount,
}) => {
  const { t } = useTranslation();
  if (change === null) {
    return null;
  }
  const { name, icon } = DIRECTION_BY_SIGN[Math.sign(change)];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`stats.change.${name}`, { amount })}
      className="max-w-full self-start rounded-full bg-card-muted"
    >
      <Pill
        icon={icon}
        label={label}
        tone={change > 0 ? tone : 'foreground-muted'}
      />
    </View>
  );
};
