import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { listHourCells } from '../../../domain/statistics/heatMaps';
import { hasEnoughRecords } from '../../../domain/statistics/insights/hasEnoughRecords';
import { formatWeekday } from '../../../utils/formatting';
import { formatHourRange } from '../../../utils/statisticsFormatting';
import { BarChart } from '../charts/BarChart';
import { createPeakSeries } from '../charts/createPeakSeries';
import { HeatGrid } from '../charts/HeatGrid';
import { listHourLabelSets } from '../charts/labelSets';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { CardFooter } from '../components/CardFooter';
import { ChartCard, NoDataMessage, TitledCard } from '../components/ChartCard';
import { formatSpokenHeading, joinPhrases } from '../headings';
import { useSelection } from '../useSelection';
import { useMeasure } from './useMeasure';

const GRID_ROW_HEIGHT = 19;

function formatWeekdays(weekday, t) {
  return t('stats.weekdays', { weekday: formatWeekday(weekday, 'long') });
}

/** Bars by hour or, with `isGrid`, a cell for each weekday and hour. */
const HoursChartCard = ({ statistics, measure, isGrid, periodKey }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const selection = useSelection(periodKey);
  const { rows, values, peakHour, peakWeekday } =
    statistics.hours[measure.name];
  const items = useMemo(
    () =>
      isGrid
        ? listHourCells(rows)
        : values.map((value, column) => ({ value, column })),
    [isGrid, rows, values],
  );
  const heading = {
    title: t('stats.hours.title'),
    value: formatHourRange(peakHour, formatOptions),
    detail:
      isGrid &&
      peakWeekday !== null &&
      hasEnoughRecords(statistics, measure.name)
        ? t('stats.hours.peakWeekday', {
            weekdays: formatWeekdays(peakWeekday, t),
          })
        : measure.formatTotal(values[peakHour]),
  };
  const item = items[selection.selectedIndex];
  const itemHeading = item && {
    scope: joinPhrases(
      isGrid && formatWeekdays(item.weekday, t),
      formatHourRange(item.column, formatOptions),
    ),
    value: measure.formatTotal(item.value),
  };
  const chartProps = {
    ...selection,
    testID: 'hours-chart',
    labelSets: listHourLabelSets(formatOptions),
    summary: t('stats.hours.summary', { hours: heading.value }),
    valueText: formatSpokenHeading(itemHeading ?? heading),
  };

  return (
    <ChartCard
      testID="hours-card"
      heading={heading}
      accessory={measure.control}
    >
      {isGrid ? (
        <View className="mt-3">
          <HeatGrid
            {...chartProps}
            hasLabelsBelow
            cells={items}
            tone={measure.tone}
            rowHeight={GRID_ROW_HEIGHT}
            rowLabels={rows.map(row => formatWeekday(row.weekday, 'short'))}
          />
        </View>
      ) : (
        <BarChart
          {...chartProps}
          height={PLOT_HEIGHTS.short}
          axis={measure.createAxis(values)}
          series={createPeakSeries(values, peakHour, measure.tone)}
        />
      )}
      {item && (
        <CardFooter title={itemHeading.scope} detail={itemHeading.value} />
      )}
    </ChartCard>
  );
};

export const HoursCard = memo(({ statistics, range, periodKey }) => {
  const { t } = useTranslation();
  const title = t('stats.hours.title');
  const measure = useMeasure(
    title,
    periodKey,
    name => statistics.hours[name].peakHour !== null,
  );

  if (!measure.hasData) {
    const hasUntimedChecks = statistics[measure.name] > 0;
    return (
      <TitledCard testID="hours-card" title={title} accessory={measure.control}>
        <NoDataMessage>
          {hasUntimedChecks
            ? t('stats.hours.untimed')
            : t(`stats.measures.${measure.name}.none`)}
        </NoDataMessage>
      </TitledCard>
    );
  }

  return (
    <HoursChartCard
      statistics={statistics}
      measure={measure}
      isGrid={range !== '7d'}
      periodKey={periodKey}
    />
  );
});
