import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LegalSheet } from '../../../components/LegalSheet';
import { Touchable } from '../../../components/Touchable';
import { usePresentOverlay } from '../../../context/OverlayContext';

export const LegalLinks = () => {
  const { t } = useTranslation();
  const presentOverlay = usePresentOverlay();
  return (
    <View className="flex-row flex-wrap justify-center">
      {['terms', 'privacy'].map(page => (
        <Touchable
          key={page}
          className="min-h-touch justify-center px-3"
          onPress={() => presentOverlay(LegalSheet, { page })}
        >
          <AppText
            variant="caption"
            tone="foreground-muted"
            className="underline"
          >
            {t(`legal.${page}.title`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};
