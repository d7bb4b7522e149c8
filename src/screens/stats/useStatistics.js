import { useMemo, useState } from 'react';
import { useFeatureGate } from '../../components/premium/useFeatureGate';
import { useScreenData } from '../../context/useScreenData';
import { FREE_RANGE, isRangeAllowed } from '../../domain/premium/limits';
import { computeStatistics } from '../../domain/statistics/computeStatistics';
import { listInsights } from '../../domain/statistics/insights/listInsights';
import { toLocalInstant } from '../../utils/dates';

const FIRST_PAGE = { range: FREE_RANGE, pageIndex: 0 };

/**
 * The chosen range and page, and their statistics. `period` holds the props of
 * every card, and keeps its identity until the data or the page changes.
 */
export function useStatistics() {
  const requestFeature = useFeatureGate();
  const data = useScreenData(
    'tasks',
    'habitChecks',
    'categories',
    'focusSessions',
    'settings',
    'isPremium',
    'today',
  );
  const [chosenPage, setChosenPage] = useState(FIRST_PAGE);
  const isRangeLocked = value => !isRangeAllowed(value, data);
  const { range, pageIndex } = isRangeLocked(chosenPage.range)
    ? FIRST_PAGE
    : chosenPage;

  const period = useMemo(() => {
    const statistics = computeStatistics(data, {
      range,
      pageIndex,
      now: toLocalInstant(data.today, '12:00'),
      weekStart: data.settings.weekStart,
    });
    const periodKey = `${statistics.startDate}/${statistics.endDate}`;
    return {
      statistics,
      range,
      periodKey,
      insights: listInsights(statistics, data.tasks, data.today),
      categories: data.categories,
      tasks: data.tasks,
    };
  }, [data, range, pageIndex]);

  // After an erase, the next record must show on page 0, which contains today.
  if (!period.statistics.hasActivity && pageIndex > 0) {
    setChosenPage({ range, pageIndex: 0 });
  }

  async function changeRange(value) {
    if (!isRangeLocked(value) || (await requestFeature('longRanges'))) {
      setChosenPage({ range: value, pageIndex: 0 });
    }
  }

  return {
    period,
    pageIndex,
    isRangeLocked,
    changeRange,
    changePage: index => setChosenPage({ range, pageIndex: index }),
  };
}
