import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorDot } from '../../../components/ColorDot';
import { findById } from '../../../utils/collections';
import { formatCount } from '../../../utils/formatting';
import { formatRate } from '../../../utils/statisticsFormatting';
import { PieChart } from '../charts/PieChart';
import { TitledCard } from '../components/TitledCard';
import {
  describeCategory,
  formatDoneCount,
  formatSpokenHeading,
} from '../headings';
import { useSelection } from '../useSelection';
import { useCollapsedList } from './useCollapsedList';

const COLLAPSED_ROW_COUNT = 5;
const MIN_LEGEND_WIDTH = 170;
const SHARE_WIDTH = 36;
const MAX_CENTER_FONT_SCALE = 1.1;

function formatSpokenSlice({ name, value, share }, t) {
  return formatSpokenHeading({
    scope: name,
    value: formatDoneCount(value, t),
    detail: share,
  });
}

const CenterLabel = ({ value, caption }) => (
  <>
    <AppText variant="figure" maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}>
      {value}
    </AppText>
    <AppText
      variant="axis"
      tone="foreground-muted"
      className="max-w-full"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}
    >
      {caption}
    </AppText>
  </>
);

const LegendRow = ({ slice, isSelected, fontScale }) => (
  <View
    accessible
    className={`-mx-1.5 flex-row items-center gap-2 rounded-lg px-1.5 py-1 ${isSelected ? 'bg-card-muted' : 'bg-card'}`}
  >
    <ColorDot color={slice.color} />
    <AppText className="flex-1" numberOfLines={1}>
      {slice.name}
    </AppText>
    <AppText variant="section">{slice.total}</AppText>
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

export const CategoryCard = memo(({ statistics, categories, periodKey }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { categoryCounts, completedCount } = statistics;
  const slices = categoryCounts.map(row => ({
    ...describeCategory(findById(categories, row.categoryId), t),
    value: row.completedCount,
    total: formatCount(row.completedCount),
    share: formatRate(row.percentage),
  }));
  // Slices are ranked, so an index holds only while their order does.
  const selection = useSelection(
    [periodKey, ...categoryCounts.map(row => row.categoryId)].join(),
  );
  const [largestSlice] = slices;
  const selectedSlice = slices[selection.selectedIndex];
  const { visibleItems, toggleButton } = useCollapsedList(
    slices,
    COLLAPSED_ROW_COUNT,
  );
  const isLongLegend = visibleItems.length > COLLAPSED_ROW_COUNT + 1;
  const legendWidth = isLongLegend ? '100%' : MIN_LEGEND_WIDTH * fontScale;

  return (
    <TitledCard testID="categories-card" title={t('stats.categories.title')}>
      <View className="flex-row flex-wrap items-center justify-center gap-3.5">
        <PieChart
          {...selection}
          testID="categories-chart"
          slices={slices}
          summary={`${t('stats.categories.summary', { name: largestSlice.name })}, ${largestSlice.share}`}
          valueText={
            selectedSlice
              ? formatSpokenSlice(selectedSlice, t)
              : formatDoneCount(completedCount, t)
          }
        >
          <CenterLabel
            value={selectedSlice?.total ?? formatCount(completedCount)}
            caption={selectedSlice?.name ?? t('stats.done')}
          />
        </PieChart>
        <View className="shrink grow" style={{ width: legendWidth }}>
          {visibleItems.map((slice, index) => (
            <LegendRow
              key={index}
              slice={slice}
              isSelected={slice === selectedSlice}
              fontScale={fontScale}
            />
          ))}
        </View>
      </View>
      {toggleButton}
    </TitledCard>
  );
});
