import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCreateCategory } from '../../../components/categories/useCreateCategory';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { FREE_CATEGORY_LIMIT } from '../../../constants/limits';
import { useAppState } from '../../../context/StoreContext';
import { sortCategories } from '../../../domain/categories/category';
import { formatCount } from '../../../utils/formatting';

export const CategoryRows = ({ categories, countsById }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createCategory = useCreateCategory();
  const isPremium = useAppState(state => state.isPremium);
  const count = categories.length;
  const showsUsage = !isPremium && count > 0 && count <= FREE_CATEGORY_LIMIT;

  return (
    <>
      <SectionHeader
        title={t('lists.categories')}
        detail={
          showsUsage
            ? t('lists.categoryUsage', { count, limit: FREE_CATEGORY_LIMIT })
            : null
        }
      />
      <RowGroup>
        {sortCategories(categories).map(({ id, name, color }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={faHashtag} color={color} size={32} />}
            label={name}
            value={formatCount(countsById.get(id))}
            onPress={() =>
              navigation.navigate('CategoryList', { categoryId: id })
            }
          />
        ))}
        <ListRow
          leading={<IconTile icon={faPlus} size={32} />}
          label={t('category.new')}
          tone="primary"
          hasChevron={false}
          onPress={createCategory}
        />
      </RowGroup>
    </>
  );
};
