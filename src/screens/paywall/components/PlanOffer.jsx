import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { findById } from '../../../utils/collections';
import { PlanCard } from './PlanCard';

/** The plans, the Subscribe button and the selected plan's renewal terms. */
export const PlanOffer = ({
  plans,
  selectedPlanId,
  isDisabled,
  onSelect,
  onSubscribe,
}) => {
  const { t } = useTranslation();
  const selectedPlan = findById(plans, selectedPlanId) ?? plans[0];
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('premium.plan')}
        className="flex-row flex-wrap gap-3"
      >
        {plans.map(plan => (
          <PlanCard
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            disabled={isDisabled}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </View>
      <Button
        label={t('paywall.subscribe')}
        disabled={isDisabled}
        onPress={() => onSubscribe(selectedPlan)}
      />
      <AppText
        variant="caption"
        tone="foreground-muted"
        className="text-center"
      >
        {t('paywall.renewal', {
          price: selectedPlan.priceText,
          unit: t(`paywall.periods.${selectedPlan.period}.unit`),
        })}
      </AppText>
    </>
  );
};
