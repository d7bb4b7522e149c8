import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { usePresentOverlay } from '../../../context/OverlayContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { formatDate } from '../../../utils/formatting';
import { DaySheet } from './DaySheet';

/** From a chart of focus time, the day's sessions are listed first. */
export const DayDetailsButton = ({ date, tone = 'primary' }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const presentOverlay = usePresentOverlay();
  return (
    <Touchable
      aria-label={t('stats.day.openLabel', {
        date: formatDate(date, 'long', formatOptions),
      })}
      className="min-h-touch flex-row items-center gap-2 pl-2"
      onPress={() =>
        presentOverlay(DaySheet, { date, hasSessionsFirst: tone === 'focus' })
      }
    >
      <AppText variant="control" tone={tone}>
        {t('stats.day.open')}
      </AppText>
      <Icon icon={faChevronRight} size={11} tone={tone} />
    </Touchable>
  );
};

/** The last row of a chart card: one day, month or hour. A `date` adds the link to its records. */
export const CardFooter = ({ title, detail, date, tone }) => (
  <View className="-mb-3 mt-3 min-h-12 flex-row items-center border-t border-border">
    <View
      accessible
      testID="card-footer"
      className="flex-1 flex-row flex-wrap items-baseline gap-x-2 py-2"
    >
      <AppText variant="control">{title}</AppText>
      <AppText variant="caption" tone="foreground-muted" className="shrink">
        {detail}
      </AppText>
    </View>
    {date && <DayDetailsButton date={date} tone={tone} />}
  </View>
);
