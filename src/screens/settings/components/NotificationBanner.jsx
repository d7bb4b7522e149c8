import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { useAppState } from '../../../context/StoreContext';
import { logError } from '../../../utils/logError';

const Banner = ({ icon, textKey, openSettings }) => {
  const { t } = useTranslation();
  return (
    <View className="mt-1 flex-row gap-3 rounded-card bg-streak-surface px-4 pb-1 pt-4">
      <View className="w-6 items-center pt-0.5">
        <Icon icon={icon} size={18} tone="streak" />
      </View>
      <View className="flex-1">
        <AppText role="heading" variant="section" className="pb-0.5">
          {t(`${textKey}.title`)}
        </AppText>
        <AppText>{t(`${textKey}.message`)}</AppText>
        <Touchable
          className="min-h-touch justify-center py-2"
          onPress={() =>
            openSettings().catch(cause => logError('openSystemSettings', cause))
          }
        >
          <AppText variant="section" tone="streak">
            {t(`${textKey}.action`)}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
};

/** Shows while a system permission blocks or delays notifications. */
export const NotificationBanner = () => {
  const { notifier } = useServices();
  const permission = useAppState(state => state.notificationPermission);
  const canScheduleExactly = useAppState(state => state.canScheduleExactly);

  if (permission === 'denied') {
    return (
      <Banner
        icon={faBellSlash}
        textKey="settings.notificationsOff"
        openSettings={notifier.openSettings}
      />
    );
  }
  if (permission === 'granted' && !canScheduleExactly) {
    return (
      <Banner
        icon={faClock}
        textKey="settings.alertsLate"
        openSettings={notifier.openExactAlarmSettings}
      />
    );
  }
  return null;
};
