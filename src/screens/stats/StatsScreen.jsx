import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useScrollProps } from '../../components/layout/useScrollProps';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { TabHeader } from '../../components/layout/TabHeader';
import { useFormatOptions } from '../../context/useFormatOptions';
import { formatPeriod } from '../../utils/statisticsFormatting';
import { listCards } from './cards/listCards';
import { Pager } from './components/Pager';
import { useStatistics } from './useStatistics';

const RANGES = ['7d', '30d', '12m'];

// The pager and three cards. The other cards mount, and compute, in later frames.
const FIRST_SCREEN_ITEM_COUNT = 4;

const CardGap = () => <View className="h-3" />;

const RangeControl = ({ range, isRangeLocked, onChange }) => {
  const { t } = useTranslation();
  const options = RANGES.map(value => {
    const label = t(`stats.ranges.${value}`);
    const accessibilityLabel = t('stats.lockedRange', { range: label });
    return isRangeLocked(value)
      ? { value, label, icon: faLock, accessibilityLabel }
      : { value, label };
  });
  return (
    <SegmentedControl
      label={t('stats.range')}
      options={options}
      value={range}
      onChange={onChange}
    />
  );
};

/** While `isPinned`, the range control is out of view, so the title names the range. */
const PeriodPager = ({ statistics, range, isPinned, ...pagerProps }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  return (
    <View
      className={`-mx-gutter border-b bg-background px-gutter ${isPinned ? 'border-border' : 'border-background'}`}
    >
      <Pager
        {...pagerProps}
        title={formatPeriod(statistics, range, formatOptions)}
        titlePrefix={isPinned ? t(`stats.ranges.${range}`) : null}
        previousLabel={t('stats.previousPeriod')}
        nextLabel={t('stats.nextPeriod')}
        hasEarlierPage={statistics.hasEarlierPage}
        className="pb-1 pt-1.5"
      />
    </View>
  );
};

const StatsEmptyState = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={faChartSimple}
      title={t('stats.emptyTitle')}
      message={t('stats.emptyMessage')}
    >
      <Button
        icon={faPlay}
        label={t('stats.startFocus')}
        variant="tinted"
        tone="focus"
        onPress={() => navigation.navigate('Focus')}
      />
    </EmptyState>
  );
};

export const StatsScreen = () => {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const { period, pageIndex, isRangeLocked, changeRange, changePage } =
    useStatistics();
  const { statistics, range } = period;
  const [headerHeight, setHeaderHeight] = useState(Infinity);
  const [isPinned, setIsPinned] = useState(false);

  const header = (
    <View
      testID="stats-header"
      onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
    >
      <TabHeader caption={t('stats.caption')} title={t('stats.title')} />
      <RangeControl
        range={range}
        isRangeLocked={isRangeLocked}
        onChange={changeRange}
      />
    </View>
  );

  return (
    <Screen>
      <SectionList
        {...scrollProps}
        stickySectionHeadersEnabled
        testID="stats-cards"
        sections={statistics.hasActivity ? [{ data: listCards(period) }] : []}
        renderSectionHeader={() => (
          <PeriodPager
            statistics={statistics}
            range={range}
            isPinned={isPinned}
            pageIndex={pageIndex}
            onChange={changePage}
          />
        )}
        renderItem={({ item: { Component } }) => <Component {...period} />}
        initialNumToRender={FIRST_SCREEN_ITEM_COUNT}
        maxToRenderPerBatch={2}
        ListHeaderComponent={header}
        ListEmptyComponent={StatsEmptyState}
        ItemSeparatorComponent={CardGap}
        onScroll={({ nativeEvent }) =>
          setIsPinned(nativeEvent.contentOffset.y > headerHeight)
        }
      />
    </Screen>
  );
};
