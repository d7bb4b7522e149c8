import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useHasLargeText } from '../../../components/layout/useHasLargeText';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../utils/formatting';
import { FIXED_LISTS } from '../fixedLists';

export const FixedListTile = ({ listName, count }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { icon, tone } = FIXED_LISTS[listName];
  const nameText = <AppText variant="button">{t(`lists.${listName}`)}</AppText>;
  const countText = <AppText variant="headline">{formatCount(count)}</AppText>;
  return (
    <Touchable
      className={hasLargeText ? 'w-full' : 'grow basis-2/5'}
      onPress={() => navigation.navigate('FixedList', { listName })}
    >
      {hasLargeText ? (
        <Card className="flex-row flex-wrap items-center justify-between gap-x-3 p-4">
          {nameText}
          {countText}
        </Card>
      ) : (
        <Card className="grow flex-col-reverse gap-3.5 p-4">
          {nameText}
          <View className="flex-row flex-wrap items-center justify-between">
            <IconTile icon={icon} tone={tone} size={40} />
            {countText}
          </View>
        </Card>
      )}
    </Touchable>
  );
};
