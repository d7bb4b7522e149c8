import { faCircleUp } from '@fortawesome/free-solid-svg-icons/faCircleUp';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { logError } from '../../utils/logError';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScrollScreen } from '../layout/ScrollScreen';

const GOOGLE_PLAY = {
  labelKey: 'updateRequired.openGooglePlay',
  url: 'https://play.google.com/store/apps/details?id=app.sorrel.tasks',
};

/** Replaces the whole app while the stored data has a newer format. */
export const UpdateRequiredScreen = () => {
  const { t } = useTranslation();
  const { splash, releaseSettings } = useServices();
  const appStore = {
    labelKey: 'updateRequired.openAppStore',
    url: releaseSettings.appStoreUrl,
  };
  const { labelKey, url } = Platform.OS === 'ios' ? appStore : GOOGLE_PLAY;

  useEffect(() => {
    splash.hide();
  }, [splash]);

  const openStorePage = () =>
    Linking.openURL(url).catch(error => logError('openStorePage', error));

  return (
    <ScrollScreen>
      <EmptyState
        icon={faCircleUp}
        title={t('updateRequired.title')}
        message={t('updateRequired.message')}
      >
        <Button label={t(labelKey)} onPress={openStorePage} />
      </EmptyState>
    </ScrollScreen>
  );
};
