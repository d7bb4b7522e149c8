import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/overlays/Sheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppStore } from '../../../context/StoreContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { listDayRecords } from '../../../domain/statistics/listDayRecords';
import {
  formatCount,
  formatDate,
  formatDuration,
} from '../../../utils/formatting';
import { DayRecordRow } from './DayRecordRow';
import { MetricRow } from './MetricRow';

// A longer list mounts in batches, which would make a fitted sheet jump.
const MAX_FITTED_ROW_COUNT = 6;
const FIRST_SCREEN_ROW_COUNT = 14;

const DayTotals = ({ day }) => {
  const { t } = useTranslation();
  const metrics = [
    { label: t('stats.day.done'), value: formatCount(day.completedCount) },
    { label: t('stats.day.planned'), value: formatCount(day.plannedCount) },
    { label: t('stats.focus.title'), value: formatDuration(day.focusSeconds) },
  ];
  return (
    <Card className="p-4">
      <MetricRow metrics={metrics} />
    </Card>
  );
};

function renderSectionHeader({ section }) {
  return (
    <SectionHeader
      title={section.title}
      detail={formatCount(section.data.length)}
    />
  );
}

function renderRecord({ item, index, section }) {
  return (
    <DayRecordRow
      entry={item}
      isSession={section.key === 'sessions'}
      isFirst={index === 0}
      isLast={index === section.data.length - 1}
    />
  );
}

/** The completions and sessions behind the figures of `date`, as of opening. */
export const DaySheet = ({ date, onClose }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const store = useAppStore();
  const day = useMemo(
    () => listDayRecords(store.getState(), date),
    [store, date],
  );
  const sections = [
    {
      key: 'completions',
      title: t('stats.completed.title'),
      data: day.completions,
    },
    { key: 'sessions', title: t('stats.focus.sessions'), data: day.sessions },
  ].filter(section => section.data.length > 0);

  return (
    <Sheet
      hasOwnScroll
      isFullHeight={
        day.completedCount + day.sessionCount > MAX_FITTED_ROW_COUNT
      }
      title={formatDate(date, 'medium', formatOptions)}
      onDismiss={onClose}
    >
      <SectionList
        tabIndex={0}
        sections={sections}
        renderItem={renderRecord}
        renderSectionHeader={renderSectionHeader}
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<DayTotals day={day} />}
        ListEmptyComponent={
          <EmptyState
            icon={faMugHot}
            title={t('stats.day.emptyTitle')}
            message={t('stats.day.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
};
