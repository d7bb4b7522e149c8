import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScrollScreen } from '../layout/ScrollScreen';

export const CrashScreen = ({ onRetry }) => {
  const { t } = useTranslation();
  const { splash } = useServices();

  // The first render may be the one that failed.
  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <ScrollScreen>
      <EmptyState
        icon={faTriangleExclamation}
        tone="streak"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button
          icon={faRotateRight}
          label={t('crash.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollScreen>
  );
};
