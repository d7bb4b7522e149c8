import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { memo, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppTextInput } from '../../components/forms/AppTextInput';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TaskList } from '../../components/tasks/TaskList';
import { useScreenData } from '../../context/useScreenData';
import { buildSearchIndex } from '../../domain/tasks/searchTasks';
import { buildSearchSections } from '../../domain/tasks/sections';

const SearchField = ({ query, onChange }) => {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const clearQuery = () => {
    onChange('');
    inputRef.current.focus();
  };
  return (
    <View
      className={`flex-1 flex-row items-center gap-2.5 rounded-full border-2 bg-card pl-4 ${isFocused ? 'border-primary' : 'border-card'}`}
    >
      <Icon icon={faMagnifyingGlass} size={15} tone="foreground-muted" />
      <AppTextInput
        ref={inputRef}
        label={t('search.label')}
        placeholder={t('search.label')}
        value={query}
        className="min-h-touch flex-1 py-2 text-input"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {query !== '' && (
        <IconButton
          icon={faXmark}
          label={t('search.clear')}
          tone="foreground-muted"
          isPlain
          onPress={clearQuery}
        />
      )}
    </View>
  );
};

const SearchResults = memo(({ query }) => {
  const { t } = useTranslation();
  const { tasks } = useScreenData('tasks');
  const searchIndex = useMemo(() => buildSearchIndex(tasks), [tasks]);
  const sections = useMemo(
    () => (query === '' ? [] : buildSearchSections(searchIndex, query)),
    [query, searchIndex],
  );
  const emptyKey = query === '' ? 'search.blank' : 'search.noMatch';
  // The key starts each result at the top, with only the first rows mounted.
  return (
    <TaskList
      key={query}
      sections={sections}
      query={query}
      showsDate
      emptyState={
        <EmptyState
          icon={faMagnifyingGlass}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
    />
  );
});

export const SearchScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // A keystroke renders the field at once and may interrupt the rows.
  const deferredQuery = useDeferredValue(query.trim());
  const header = (
    <View className="w-full max-w-content flex-row items-center gap-2.5 self-center px-gutter pt-3.5">
      <IconButton
        icon={faArrowLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <SearchField query={query} onChange={setQuery} />
    </View>
  );
  return (
    <Screen header={header}>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
};
