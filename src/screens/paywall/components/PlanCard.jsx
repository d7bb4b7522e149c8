import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';

// Every state of the offer has this height, so that the button under it stays still.
export const OFFER_HEIGHT_CLASS = 'min-h-28';

const RadioMark = ({ isSelected }) => (
  <View
    className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-transparent'}`}
  >
    {isSelected && <Icon icon={faCheck} size={12} tone="on-primary" />}
  </View>
);

export const PlanCard = ({ plan, isSelected, ...touchableProps }) => {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const period = t(`paywall.periods.${plan.period}.name`);
  const unit = t(`paywall.periods.${plan.period}.unit`);
  const price = plan.priceText;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('paywall.planLabel', { period, price, unit })}
      className={`${OFFER_HEIGHT_CLASS} min-w-[47%] grow justify-center rounded-card border-2 px-4 py-3 ${isSelected ? 'border-primary bg-primary-surface' : 'border-card bg-card'}`}
      style={shadows.card}
      {...touchableProps}
    >
      <View className="flex-row items-center justify-between gap-2 pb-1.5">
        <AppText variant="section">{period}</AppText>
        <RadioMark isSelected={isSelected} />
      </View>
      <AppText variant="headline">{price}</AppText>
      <AppText variant="caption" tone="foreground-muted">
        {unit}
      </AppText>
    </Touchable>
  );
};
