import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { OptionRow } from '../../../components/overlays/OptionRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { CardSlice } from '../../../components/tasks/CardSlice';
import { CheckCircle } from '../../../components/tasks/CheckCircle';
import { TextField } from '../../../components/TextField';
import { useAppState } from '../../../context/StoreContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { isHabit } from '../../../domain/habits/schedule';
import { compareByDueDate } from '../../../domain/tasks/order';
import { formatRelativeDate, formatRepeat } from '../../../utils/formatting';

function describeOption(task, formatOptions) {
  if (isHabit(task)) {
    return {
      icon: faRepeat,
      label: task.title,
      caption: formatRepeat(task, formatOptions),
    };
  }
  const caption =
    task.dueDate && formatRelativeDate(task.dueDate, formatOptions);
  const leading = <CheckCircle isChecked={false} priority={task.priority} />;
  return { leading, label: task.title, caption };
}

/** Closes with the id of an open task, or null for none. */
export const TaskPickerSheet = ({ taskId, onClose }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const tasks = useAppState(state => state.tasks);
  const [query, setQuery] = useState('');
  const openTasks = useMemo(
    () => tasks.filter(task => task.status === 'open').sort(compareByDueDate),
    [tasks],
  );
  const searchText = query.trim().toLowerCase();
  const matches = openTasks.filter(task =>
    task.title.toLowerCase().includes(searchText),
  );
  const options = searchText ? matches : [{ id: null }, ...matches];

  const renderOption = ({ item, index }) => (
    <CardSlice isFirst={index === 0} isLast={index === options.length - 1}>
      <OptionRow
        {...(item.id
          ? describeOption(item, formatOptions)
          : { icon: faBan, label: t('focus.noTask') })}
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
      onDismiss={onClose}
    >
      <View className="pb-3">
        <TextField
          label={t('focus.searchTasks')}
          placeholder={t('focus.searchPlaceholder')}
          value={query}
          autoCapitalize="none"
          returnKeyType="search"
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        className="flex-1"
        data={options}
        keyExtractor={item => String(item.id)}
        renderItem={renderOption}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ListFooterComponent={
          matches.length === 0 ? (
            <AppText tone="foreground-muted" className="p-6 text-center">
              {t(
                openTasks.length === 0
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
