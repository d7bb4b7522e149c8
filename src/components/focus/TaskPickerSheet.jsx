import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useAppState } from '../../context/StoreContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { isHabit } from '../../domain/habits/schedule';
import { isOpenItem } from '../../domain/tasks/filters';
import { searchTasks } from '../../domain/tasks/searchTasks';
import { getTimestampDate } from '../../utils/dates';
import {
  formatInlineDate,
  formatRelativeDate,
  formatRepeat,
} from '../../utils/formatting';
import { AppText } from '../AppText';
import { OptionRow } from '../overlays/OptionRow';
import { Sheet } from '../overlays/Sheet';
import { useSheetScrollProps } from '../overlays/SheetBody';
import { CardSlice } from '../tasks/CardSlice';
import { TextField } from '../forms/TextField';

const NO_TASK = { id: null };

function describeOption(task, formatOptions, t) {
  const { title: label, dueDate, completedAt } = task;
  if (task === NO_TASK) {
    return { icon: faLinkSlash, label: t('focus.noTask') };
  }
  if (isHabit(task)) {
    const caption = formatRepeat(task, formatOptions);
    return { icon: faRepeat, label, caption };
  }
  if (task.status === 'done') {
    const date = formatInlineDate(getTimestampDate(completedAt), formatOptions);
    const caption = t('focus.taskCompleted', { date });
    return { icon: faCheckDouble, label, caption };
  }
  const caption = dueDate && formatRelativeDate(dueDate, formatOptions);
  return { icon: faListUl, label, caption };
}

/**
 * Closes with the id of a task, or null for none. `includesFinished` adds the
 * completed tasks and the inactive habits, on which a past session may have been spent.
 */
export const TaskPickerSheet = ({ taskId, includesFinished, onClose }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { today } = formatOptions;
  const scrollProps = useSheetScrollProps();
  const tasks = useAppState(state => state.tasks);
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () => tasks.filter(task => includesFinished || isOpenItem(task, today)),
    [tasks, includesFinished, today],
  );
  const matches = searchTasks(candidates, query);
  const options = query.trim() ? matches : [NO_TASK, ...matches];

  const renderOption = ({ item, index }) => (
    <CardSlice isFirst={index === 0} isLast={index === options.length - 1}>
      <OptionRow
        {...describeOption(item, formatOptions, t)}
        isSelected={item.id === taskId}
        onPress={() => onClose(item.id)}
      />
    </CardSlice>
  );

  return (
    <Sheet
      isFullHeight
      hasOwnScroll
      title={t('focus.linkTask')}
      header={
        <TextField
          label={t('focus.searchTasks')}
          placeholder={t('focus.searchPlaceholder')}
          value={query}
          autoCapitalize="none"
          returnKeyType="search"
          onChangeText={setQuery}
        />
      }
      onDismiss={onClose}
    >
      <FlatList
        {...scrollProps}
        className="flex-1"
        data={options}
        keyExtractor={item => String(item.id)}
        renderItem={renderOption}
        windowSize={5}
        ListFooterComponent={
          matches.length === 0 ? (
            <AppText tone="foreground-muted" className="p-6 text-center">
              {t(
                candidates.length === 0
                  ? 'focus.noOpenTasks'
                  : 'focus.noMatches',
              )}
            </AppText>
          ) : null
        }
      />
    </Sheet>
  );
};
