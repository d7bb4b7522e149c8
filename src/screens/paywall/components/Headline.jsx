import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import {
  FREE_CATEGORY_LIMIT,
  FREE_HABIT_LIMIT,
} from '../../../constants/limits';
import { Logo } from './Logo';

// In a shorter window, the logo would push the prices off the screen.
const MIN_HEIGHT_FOR_LOGO = 700;

/** `reason` is a Feature, 'general' or 'subscribed'. */
export const Headline = ({ reason }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View className="items-center gap-3 pb-1">
      {height >= MIN_HEIGHT_FOR_LOGO && <Logo size={72} />}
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
