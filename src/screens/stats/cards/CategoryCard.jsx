import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorDot } from '../../../components/ColorDot';
import { useTheme } from '../../../context/ThemeContext';
import {
  sumFocusByCategory,
  UNLINKED_ROW_ID,
} from '../../../domain/statistics/categoryTotals';
import { findById } from '../../../utils/collections';
import { formatShare } from '../../../utils/statisticsFormatting';
import { PieChart } from '../charts/PieChart';
import { NoDataMessage, TitledCard } from '../components/ChartCard';
import { describeCategory, formatSpokenHeading } from '../headings';
import { useSelection } from '../useSelection';
import { useCollapsedList } from './useCollapsedList';
import { useMeasure } from './useMeasure';

const COLLAPSED_ROW_COUNT = 5;
const MIN_LEGEND_WIDTH = 170;
const SHARE_WIDTH = 32;

const LegendRow = ({ slice, isSelected, fontScale }) => (
  <View
    accessible
    className={`-mx-1.5 flex-row items-center gap-1.5 rounded-lg px-1.5 py-1 ${isSelected ? 'bg-card-muted' : 'bg-card'}`}
  >
    <ColorDot color={slice.color} />
    <AppText className="flex-1" numberOfLines={1}>
      {slice.name}
    </AppText>
    <AppText variant="control">{slice.total}</AppText>
    <AppText
      variant="caption"
      tone="foreground-muted"
      className="text-right"
      style={{ minWidth: SHARE_WIDTH * fontScale }}
    >
      {slice.share}
    </AppText>
  </View>
);

const CategoryChart = ({
  statistics,
  tasks,
  categories,
  periodKey,
  measure,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const rows = useMemo(
    () =>
      measure.name === 'focusSeconds'
        ? sumFocusByCategory(statistics.days, { tasks, categories })
        : statistics.categoryCounts,
    [measure.name, statistics, tasks, categories],
  );
  const total = statistics[measure.name];
  const slices = rows.map(row => ({
    ...(row.categoryId === UNLINKED_ROW_ID
      ? { name: t('focus.noTask'), color: colors.focus }
      : describeCategory(findById(categories, row.categoryId), t)),
    value: row[measure.name],
    total: measure.formatValue(row[measure.name]),
    share: formatShare(row[measure.name], total),
  }));
  // Slices are ranked, so an index holds only while their order does.
  const selection = useSelection(
    [periodKey, ...rows.map(row => row.categoryId)].join(),
  );
  const slice = slices[selection.selectedIndex];
  const { visibleItems, toggleButton } = useCollapsedList(
    slices,
    COLLAPSED_ROW_COUNT,
    measure.tone,
  );
  const isLongLegend = visibleItems.length > COLLAPSED_ROW_COUNT + 1;
  const legendWidth = isLongLegend ? '100%' : MIN_LEGEND_WIDTH * fontScale;
  const shares = visibleItems.map(({ name, share }) => `${name} ${share}`);

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <PieChart
          {...selection}
          testID="categories-chart"
          slices={slices}
          centerValue={slice?.total ?? measure.formatValue(total)}
          centerCaption={
            slice?.name ?? t(`stats.measures.${measure.name}.unit`)
          }
          summary={t('stats.categories.summary', { shares: shares.join(', ') })}
          valueText={formatSpokenHeading({
            scope: slice?.name,
            value: measure.formatTotal(slice?.value ?? total),
            detail: slice?.share,
          })}
        />
        <View className="shrink grow" style={{ width: legendWidth }}>
          {visibleItems.map((item, index) => (
            <LegendRow
              key={index}
              slice={item}
              isSelected={item === slice}
              fontScale={fontScale}
            />
          ))}
        </View>
      </View>
      {toggleButton}
    </>
  );
};

export const CategoryCard = memo(period => {
  const { t } = useTranslation();
  const { statistics, periodKey } = period;
  const title = t('stats.categories.title');
  const measure = useMeasure(title, periodKey, name => statistics[name] > 0);
  return (
    <TitledCard
      testID="categories-card"
      title={title}
      accessory={measure.control}
    >
      {measure.hasData ? (
        <CategoryChart {...period} measure={measure} />
      ) : (
        <NoDataMessage>
          {t(`stats.measures.${measure.name}.none`)}
        </NoDataMessage>
      )}
    </TitledCard>
  );
});
