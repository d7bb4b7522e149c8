import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import {
  FREE_CATEGORY_LIMIT,
  FREE_HABIT_LIMIT,
} from '../../../constants/limits';
import { Logo } from './Logo';

/** `reason` is a Feature, 'general' or 'subscribed'. */
export const Headline = ({ reason, isCompact }) => {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 pb-1">
      {!isCompact && <Logo size={72} />}
      <View className="gap-1">
        <AppText role="heading" variant="title" className="text-center">
          {t('paywall.title')}
        </AppText>
        <AppText tone="foreground-muted" className="text-center">
          {t(`paywall.reasons.${reason}`, {
            habitLimit: FREE_HABIT_LIMIT,
            categoryLimit: FREE_CATEGORY_LIMIT,
          })}
        </AppText>
      </View>
    </View>
  );
};
