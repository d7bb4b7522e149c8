import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorDot } from '../../../components/ColorDot';
import { useHasLargeText } from '../../../components/layout/useHasLargeText';
import { ProgressRing } from '../../../components/ProgressRing';
import { useTheme } from '../../../context/ThemeContext';
import { formatRate } from '../../../utils/statisticsFormatting';
import { describePlan } from '../headings';

const RING_STROKE_SHARE = 0.115;
const MAX_RING_FONT_SCALE = 1.1;

const RateRing = ({ totals, size }) => {
  const { t } = useTranslation();
  const { completionRate, plannedCount } = totals;
  const getShare = count => (plannedCount === 0 ? 0 : count / plannedCount);
  const rateText = formatRate(completionRate);
  const spokenRate =
    completionRate === null ? t('stats.nothingPlanned') : rateText;
  return (
    <ProgressRing
      progress={getShare(totals.plannedCompletedCount)}
      extraProgress={getShare(totals.extraCount)}
      size={size}
      strokeWidth={Math.round(size * RING_STROKE_SHARE)}
      trackTone="card-muted"
      label={`${t('stats.summary.rate')}, ${spokenRate}`}
    >
      <AppText variant="headline" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
        {rateText}
      </AppText>
    </ProgressRing>
  );
};

const PlanLine = ({ dotTone, isEmphasized, children }) => {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-1.5">
      <ColorDot color={colors[dotTone]} />
      <AppText
        variant={isEmphasized ? 'section' : 'body'}
        tone={isEmphasized ? 'foreground' : 'foreground-muted'}
        className="shrink"
      >
        {children}
      </AppText>
    </View>
  );
};

/** The completion rate of `totals` beside its breakdown, which `children` follow. */
export const RateSummary = ({ totals, ringSize, children }) => {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  const { planned, extra, early } = describePlan(totals, t);
  return (
    <View className={`gap-4 ${isStacked ? '' : 'flex-row items-center'}`}>
      <RateRing totals={totals} size={ringSize} />
      <View className={isStacked ? '' : 'flex-1'}>
        <View accessible className="gap-0.5">
          <AppText variant="caption" tone="foreground-muted">
            {t('stats.summary.rate')}
          </AppText>
          <PlanLine isEmphasized dotTone="primary">
            {planned}
          </PlanLine>
          {extra && <PlanLine dotTone="primary-soft">{extra}</PlanLine>}
          {early && <PlanLine dotTone="border">{early}</PlanLine>}
        </View>
        {children}
      </View>
    </View>
  );
};
