import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { QuickEntryBar } from '../../components/entry/QuickEntryBar';
import { useEntryFocus } from '../../components/entry/useEntryFocus';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { TaskList } from '../../components/tasks/TaskList';
import { useFormatOptions } from '../../context/useFormatOptions';
import { useScreenData } from '../../context/useScreenData';
import { computeTodayProgress } from '../../domain/tasks/computeTodayProgress';
import { formatDate } from '../../utils/formatting';
import { TodayEmptyState } from './components/TodayEmptyState';
import { useTodaySections } from './useTodaySections';

const DayProgressRing = ({ completedCount, totalCount }) => {
  const { t } = useTranslation();
  return (
    <ProgressRing
      progress={completedCount / totalCount}
      size={46}
      strokeWidth={4.5}
      label={t('today.progress', { completedCount, totalCount })}
    >
      <AppText variant="tag" maxFontSizeMultiplier={1}>
        {completedCount}/{totalCount}
      </AppText>
    </ProgressRing>
  );
};

export const TodayScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const data = useScreenData('tasks', 'habitChecks', 'today');
  const sections = useTodaySections(data);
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
        showsWeek
        header={
          <>
            <TabHeader
              caption={formatDate(data.today, 'long', formatOptions)}
              title={t('today.title')}
              accessory={
                progress.totalCount > 0 && <DayProgressRing {...progress} />
              }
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
