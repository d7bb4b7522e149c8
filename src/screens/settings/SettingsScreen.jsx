import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/layout/PageHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { AboutRows } from './components/AboutRows';
import { DataRows } from './components/DataRows';
import { NotificationBanner } from './components/NotificationBanner';
import { PreferenceRows } from './components/PreferenceRows';
import { PremiumRows } from './components/PremiumRows';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<PageHeader title={t('common.settings')} />}>
      <NotificationBanner />
      <PreferenceRows />
      <DataRows />
      <PremiumRows />
      <AboutRows />
    </ScrollScreen>
  );
};
