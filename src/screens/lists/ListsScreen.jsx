import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useScreenData } from '../../context/useScreenData';
import { countTasks } from '../../domain/tasks/countTasks';
import { formatCount } from '../../utils/formatting';
import { CategoryRows } from './components/CategoryRows';
import { FixedListTile } from './components/FixedListTile';
import { FIXED_LISTS } from './fixedLists';

export const ListsScreen = () => {
  const { t } = useTranslation();
  const data = useScreenData('tasks', 'categories', 'today');
  const counts = useMemo(() => countTasks(data, data.today), [data]);
  return (
    <ScrollScreen>
      <TabHeader
        caption={t('lists.openCount', { total: formatCount(counts.open) })}
        title={t('lists.title')}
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
