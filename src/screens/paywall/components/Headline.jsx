import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import {
  FREE_CATEGORY_LIMIT,
  FREE_HABIT_LIMIT,
} from '../../../constants/limits';
import { PALETTES } from '../../../constants/tokens';

// The mark of assets/logo.svg, which is the same in both themes.
const { primary, 'primary-surface': leafColor } = PALETTES.light;

const Logo = ({ size }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={primary} />
      <Path
        d="M22 74V50c0-16 12-28 28-28h24v24c0 16-12 28-28 28z"
        fill={leafColor}
      />
      <Path
        d="M37 49l8 8 15-17"
        fill="none"
        stroke={primary}
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);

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
