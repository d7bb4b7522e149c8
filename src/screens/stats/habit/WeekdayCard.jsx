import { useTranslation } from 'react-i18next';
import { formatWeekday } from '../../../utils/formatting';
import { formatRate } from '../../../utils/statisticsFormatting';
import { RATE_AXIS } from '../charts/axes';
import { BarChart } from '../charts/BarChart';
import { createPeakSeries } from '../charts/createPeakSeries';
import { listWeekdayLabelSets } from '../charts/labelSets';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { ChartCard } from '../components/ChartCard';
import { formatSpokenHeading } from '../headings';
import { useSelection } from '../useSelection';

function describeWeekdays({ bestWeekday, completionRate }, selectedRow, t) {
  if (selectedRow) {
    const weekday = formatWeekday(selectedRow.weekday, 'long');
    const { doneCount, missedCount } = selectedRow;
    const plannedCount = doneCount + missedCount;
    return {
      scope: t('habitHistory.weekdays', { weekday }),
      value: formatRate(selectedRow.completionRate),
      detail:
        plannedCount > 0
          ? t('habitHistory.doneOfPlanned', { doneCount, plannedCount })
          : t('habitHistory.notScheduled'),
    };
  }
  return bestWeekday === null
    ? { value: formatRate(completionRate), detail: t('habitHistory.overall') }
    : {
        value: formatWeekday(bestWeekday, 'long'),
        detail: t('habitHistory.mostReliable'),
      };
}

function formatSpokenRate({ weekday, completionRate }, t) {
  const rate =
    completionRate === null
      ? t('habitHistory.notScheduled')
      : formatRate(completionRate);
  return `${formatWeekday(weekday, 'long')} ${rate}`;
}

export const WeekdayCard = ({ taskId, history }) => {
  const { t } = useTranslation();
  const { weekdayRates, bestWeekday } = history;
  const selection = useSelection(taskId);
  const weekdays = weekdayRates.map(row => row.weekday);
  const heading = {
    title: t('habitHistory.byWeekday'),
    ...describeWeekdays(history, weekdayRates[selection.selectedIndex], t),
  };
  return (
    <ChartCard testID="weekday-card" heading={heading}>
      <BarChart
        {...selection}
        testID="weekday-chart"
        height={PLOT_HEIGHTS.short}
        axis={RATE_AXIS}
        labelSets={listWeekdayLabelSets(weekdays)}
        series={createPeakSeries(
          weekdayRates.map(row => row.completionRate),
          weekdays.indexOf(bestWeekday),
        )}
        summary={t('habitHistory.weekdaySummary', {
          rates: weekdayRates.map(row => formatSpokenRate(row, t)).join(', '),
        })}
        valueText={formatSpokenHeading(heading)}
      />
    </ChartCard>
  );
};
