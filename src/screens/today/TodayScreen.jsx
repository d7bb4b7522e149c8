import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { QuickEntryBar } from '../../components/entry/QuickEntryBar';
import { useEntryFocus } from '../../components/entry/useEntryFocus';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { TaskList } from '../../components/tasks/TaskList';
import { useFormatOptions } from '../../context/useFormatOptions';
import { useScreenData } from '../../context/useScreenData';
import { computeTodayProgress } from '../../domain/tasks/computeTodayProgress';
import { buildTodaySections } from '../../domain/tasks/sections';
import { formatDate } from '../../utils/formatting';
import { DayProgressRing } from './components/DayProgressRing';
import { TodayEmptyState } from './components/TodayEmptyState';

export const TodayScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const data = useScreenData('tasks', 'habitChecks', 'today');
  const sections = useMemo(() => buildTodaySections(data, data.today), [data]);
  const progress = useMemo(
    () => computeTodayProgress(data, data.today),
    [data],
  );
  const { listRef, entryRef, focusEntry } = useEntryFocus();
  const shouldFocusEntry = route.params?.shouldFocusEntry;
  useScrollToTop(listRef);

  useEffect(() => {
    if (shouldFocusEntry) {
      focusEntry();
      navigation.setParams({ shouldFocusEntry: false });
    }
  }, [focusEntry, navigation, shouldFocusEntry]);

  return (
    <Screen>
      <TaskList
        ref={listRef}
        sections={sections}
        header={
          <>
            <TabHeader
              caption={formatDate(data.today, 'long', formatOptions)}
              title={t('today.title')}
              accessory={<DayProgressRing {...progress} />}
            />
            <QuickEntryBar
              ref={entryRef}
              placeholder={t('entry.placeholder')}
            />
          </>
        }
        emptyState={
          <TodayEmptyState
            completedCount={progress.completedCount}
            onExamplePress={focusEntry}
          />
        }
      />
    </Screen>
  );
};
