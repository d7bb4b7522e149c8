import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../context/ThemeContext';
import { getHeatFill, HEAT_LEVELS } from './heatColors';

const SWATCH_SIZE = 10;
const SWATCH_PITCH = 13;

export const HeatLegend = ({ tone }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden className="mt-3 flex-row items-center gap-1.5 self-end">
      <AppText variant="axis" tone="foreground-muted">
        {t('stats.calendar.less')}
      </AppText>
      <Svg
        width={(HEAT_LEVELS.length - 1) * SWATCH_PITCH + SWATCH_SIZE}
        height={SWATCH_SIZE}
      >
        {HEAT_LEVELS.map(level => (
          <Rect
            key={level}
            x={level * SWATCH_PITCH}
            width={SWATCH_SIZE}
            height={SWATCH_SIZE}
            rx={2.5}
            {...getHeatFill(level, tone, colors)}
          />
        ))}
      </Svg>
      <AppText variant="axis" tone="foreground-muted">
        {t('stats.calendar.more')}
      </AppText>
    </View>
  );
};
