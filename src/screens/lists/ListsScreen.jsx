import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useScreenData } from '../../context/useScreenData';
import { countTasks } from '../../domain/tasks/countTasks';
import { formatCount } from '../../utils/formatting';
import { CategoryRows } from './components/CategoryRows';
import { FixedListTile } from './components/FixedListTile';
import { FIXED_LISTS } from './fixedLists';

export const ListsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const data = useScreenData('tasks', 'categories', 'today');
  const counts = useMemo(() => countTasks(data, data.today), [data]);
  return (
    <ScrollScreen>
      <TabHeader
        caption={t('lists.openCount', { total: formatCount(counts.open) })}
        title={t('lists.title')}
        accessory={
          <IconButton
            icon={faMagnifyingGlass}
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
        }
      />
      <View className="flex-row flex-wrap gap-3">
        {Object.keys(FIXED_LISTS).map(listName => (
          <FixedListTile
            key={listName}
            listName={listName}
            count={counts[listName]}
          />
        ))}
      </View>
      <CategoryRows
        categories={data.categories}
        countsById={counts.byCategoryId}
      />
    </ScrollScreen>
  );
};
