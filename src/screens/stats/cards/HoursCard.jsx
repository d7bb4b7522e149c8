import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { listHourCells } from '../../../domain/statistics/heatMaps';
import { formatWeekday } from '../../../utils/formatting';
import { formatHourRange } from '../../../utils/statisticsFormatting';
import { BarChart } from '../charts/BarChart';
import { createPeakSeries } from '../charts/createPeakSeries';
import { HeatGrid } from '../charts/HeatGrid';
import { listHourLabelSets } from '../charts/labelSets';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { ChartCard, TitledCard } from '../components/ChartCard';
import { formatSpokenHeading } from '../headings';
import { useSelection } from '../useSelection';
import { NoDataMessage, useMeasure } from './useMeasure';

const GRID_ROW_HEIGHT = 19;

const HourBarsCard = ({ hours, measure, formatHours, chartProps }) => {
  const { t } = useTranslation();
  const { values, peakHour } = hours;
  const hour = chartProps.selectedIndex ?? peakHour;
  const heading = {
    title: t(`stats.hours.${hour === peakHour ? 'title' : 'selectedTitle'}`),
    value: formatHours(hour),
    detail: measure.formatTotal(values[hour]),
  };
  return (
    <ChartCard
      testID="hours-card"
      heading={heading}
      accessory={measure.control}
    >
      <BarChart
        {...chartProps}
        height={PLOT_HEIGHTS.short}
        axis={measure.createAxis(values)}
        series={createPeakSeries(values, peakHour, measure.tone)}
        valueText={formatSpokenHeading(heading)}
      />
    </ChartCard>
  );
};

const HourGridCard = ({ hours, measure, formatHours, chartProps }) => {
  const { t } = useTranslation();
  const { rows, values, peakHour, peakWeekday } = hours;
  const cells = useMemo(() => listHourCells(rows), [rows]);
  const cell = cells[chartProps.selectedIndex];
  const formatWeekdays = weekday =>
    t('stats.weekdays', { weekday: formatWeekday(weekday, 'long') });
  const heading = cell
    ? {
        scope: formatWeekdays(cell.weekday),
        value: formatHours(cell.column),
        detail: measure.formatTotal(cell.value),
      }
    : {
        title: t('stats.hours.title'),
        value: formatHours(peakHour),
        detail:
          peakWeekday === null
            ? measure.formatTotal(values[peakHour])
            : t('stats.hours.peakWeekday', {
                weekdays: formatWeekdays(peakWeekday),
              }),
      };
  return (
    <ChartCard
      testID="hours-card"
      heading={heading}
      accessory={measure.control}
    >
      <View className="mt-3">
        <HeatGrid
          {...chartProps}
          hasLabelsBelow
          cells={cells}
          tone={measure.tone}
          rowHeight={GRID_ROW_HEIGHT}
          rowLabels={rows.map(row => formatWeekday(row.weekday, 'short'))}
          valueText={formatSpokenHeading(heading)}
        />
      </View>
    </ChartCard>
  );
};

export const HoursCard = memo(({ statistics, range, periodKey }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const title = t('stats.hours.title');
  const selection = useSelection(periodKey);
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

  const hours = statistics.hours[measure.name];
  const formatHours = hour => formatHourRange(hour, formatOptions);
  const RangeCard = range === '7d' ? HourBarsCard : HourGridCard;
  return (
    <RangeCard
      hours={hours}
      measure={measure}
      formatHours={formatHours}
      chartProps={{
        ...selection,
        testID: 'hours-chart',
        labelSets: listHourLabelSets(formatOptions),
        summary: t('stats.hours.summary', {
          hours: formatHours(hours.peakHour),
        }),
      }}
    />
  );
});
