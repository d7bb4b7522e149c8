import { useTranslation } from 'react-i18next';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { formatHourRange } from '../../../utils/statisticsFormatting';
import { listHourLabelSets } from '../charts/labelSets';
import { useSelection } from '../useSelection';

/** The state of a chart with one band per hour of the day. */
export function useHourChart({ statistics, periodKey }) {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const selection = useSelection(periodKey);
  const formatHours = hour => formatHourRange(hour, formatOptions);
  return {
    formatHours,
    chartProps: {
      ...selection,
      testID: 'hours-chart',
      labelSets: listHourLabelSets(formatOptions),
      summary: t('stats.hours.summary', {
        hours: formatHours(statistics.busiestHour),
      }),
    },
  };
}
