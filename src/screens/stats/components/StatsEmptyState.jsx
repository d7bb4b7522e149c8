import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export const StatsEmptyState = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={faChartSimple}
      title={t('stats.emptyTitle')}
      message={t('stats.emptyMessage')}
    >
      <Button
        icon={faPlay}
        label={t('stats.startFocus')}
        onPress={() => navigation.navigate('Focus')}
      />
    </EmptyState>
  );
};
