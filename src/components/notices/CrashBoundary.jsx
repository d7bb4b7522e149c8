import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { logError } from '../../utils/logError';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScrollScreen } from '../layout/ScrollScreen';

const CrashScreen = ({ onRetry }) => {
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

/** Replaces its children after a render error. Retry mounts them again. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    logError('render', error);
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
