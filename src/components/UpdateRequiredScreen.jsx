import { faCircleUp } from '@fortawesome/free-solid-svg-icons/faCircleUp';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { logError } from '../utils/logError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

const APP_STORE = {
  labelKey: 'updateRequired.openAppStore',
  url: 'itms-apps://apps.apple.com',
};
const GOOGLE_PLAY = {
  labelKey: 'updateRequired.openGooglePlay',
  url: 'https://play.google.com/store/apps/details?id=app.sorrel.tasks',
};

/** Replaces the whole app while the stored data has a newer format. */
export const UpdateRequiredScreen = () => {
  const { t } = useTranslation();
  const { splash } = useServices();
  const { labelKey, url } = Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY;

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
