import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../../components/Card';
import { SessionRows } from '../../../components/focus/SessionRows';
import { Sheet } from '../../../components/overlays/Sheet';
import { useSheetScrollProps } from '../../../components/overlays/SheetBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppState } from '../../../context/StoreContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { listDayRecords } from '../../../domain/statistics/listDayRecords';
import {
  formatCount,
  formatDate,
  formatDuration,
} from '../../../utils/formatting';
import { DayRecordRow } from './DayRecordRow';
import { RateSummary } from './RateSummary';

const RING_SIZE = 88;
// A longer list mounts in batches, which would make a fitted sheet jump.
const MAX_FITTED_ROW_COUNT = 4;
const FIRST_SCREEN_ROW_COUNT = 14;

function selectData({ tasks, habitChecks, categories, focusSessions }) {
  return { tasks, habitChecks, categories, focusSessions };
}

function listSections(day, isToday, t) {
  return [
    { key: 'done', title: t('stats.day.done') },
    {
      key: 'notDone',
      title: t(isToday ? 'stats.day.stillOpen' : 'stats.day.notDone'),
    },
    { key: 'doneOnOtherDay', title: t('stats.day.doneOnOtherDay') },
  ]
    .map(section => ({ ...section, data: day[section.key] }))
    .filter(section => section.data.length > 0);
}

/** What was done and left on `date`, and its sessions, which can be corrected. */
export const DaySheet = ({ date, hasSessionsFirst, onClose }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const scrollProps = useSheetScrollProps();
  const { today } = formatOptions;
  const data = useAppState(useShallow(selectData));
  const day = useMemo(
    () => listDayRecords(data, date, today),
    [data, date, today],
  );
  const sections = listSections(day, date === today, t);
  const rowCount = sections.flatMap(section => section.data).length;
  const sessions = (
    <>
      <SectionHeader
        title={t('stats.focus.title')}
        detail={formatDuration(day.focusSeconds)}
      />
      <SessionRows date={date} />
    </>
  );

  return (
    <Sheet
      hasOwnScroll
      isFullHeight={rowCount > MAX_FITTED_ROW_COUNT}
      title={formatDate(date, 'medium', formatOptions)}
      onDismiss={onClose}
    >
      <SectionList
        {...scrollProps}
        tabIndex={0}
        sections={sections}
        renderItem={({ item, index, section }) => (
          <DayRecordRow
            entry={item}
            listName={section.key}
            categories={data.categories}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={section.title}
            detail={formatCount(section.data.length)}
          />
        )}
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <>
            <Card className="p-4">
              <RateSummary totals={day} ringSize={RING_SIZE} />
            </Card>
            {hasSessionsFirst && sessions}
          </>
        }
        ListFooterComponent={hasSessionsFirst ? null : sessions}
      />
    </Sheet>
  );
};
