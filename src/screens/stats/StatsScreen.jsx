import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useScrollProps } from '../../components/hooks/useScrollProps';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useFormatOptions } from '../../context/useFormatOptions';
import { formatPeriod } from '../../utils/statisticsFormatting';
import { listCards } from './cards/listCards';
import { Pager } from './components/Pager';
import { RangeControl } from './components/RangeControl';
import { StatsEmptyState } from './components/StatsEmptyState';
import { useStatistics } from './useStatistics';

// The cards below these mount in later frames.
const FIRST_SCREEN_CARD_COUNT = 3;

const CardGap = () => <View className="h-3" />;

export const StatsScreen = () => {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const formatOptions = useFormatOptions();
  const { period, pageIndex, isRangeLocked, changeRange, changePage } =
    useStatistics();
  const { statistics, range } = period;

  const header = (
    <>
      <TabHeader caption={t('stats.caption')} title={t('stats.title')} />
      <RangeControl
        range={range}
        isRangeLocked={isRangeLocked}
        onChange={changeRange}
      />
      {statistics.hasActivity && (
        <Pager
          title={formatPeriod(statistics, range, formatOptions)}
          previousLabel={t('stats.previousPeriod')}
          nextLabel={t('stats.nextPeriod')}
          pageIndex={pageIndex}
          hasEarlierPage={statistics.hasEarlierPage}
          className="py-1.5"
          onChange={changePage}
        />
      )}
    </>
  );

  return (
    <Screen>
      <FlatList
        {...scrollProps}
        testID="stats-cards"
        data={statistics.hasActivity ? listCards(period) : []}
        renderItem={({ item: { Component } }) => <Component {...period} />}
        initialNumToRender={FIRST_SCREEN_CARD_COUNT}
        maxToRenderPerBatch={2}
        ListHeaderComponent={header}
        ListEmptyComponent={StatsEmptyState}
        ItemSeparatorComponent={CardGap}
      />
    </Screen>
  );
};
