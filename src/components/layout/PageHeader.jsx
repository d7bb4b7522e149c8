import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BarFontScale } from '../AppText';
import { IconButton } from '../IconButton';

/** The fixed header of a pushed screen. */
export const PageHeader = ({ title, accessory }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="w-full max-w-content flex-row items-center gap-3 self-center px-gutter pt-4">
      <IconButton
        icon={faArrowLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <BarFontScale>
        <AppText
          role="heading"
          variant="headline"
          className="flex-1"
          numberOfLines={1}
        >
          {title}
        </AppText>
      </BarFontScale>
      {accessory}
    </View>
  );
};
