import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BarFontScale } from '../AppText';
import { IconButton } from '../IconButton';

/** The first child of a tab's scrolling content. */
export const TabHeader = ({
  caption,
  title,
  accessory,
  hasSettings = true,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2.5 pb-4">
      <View className="flex-1">
        <BarFontScale>
          <AppText variant="caption" tone="foreground-muted">
            {caption}
          </AppText>
        </BarFontScale>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {accessory}
      {hasSettings && (
        <IconButton
          icon={faGear}
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
};
