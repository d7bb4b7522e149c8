import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useActions } from '../../../context/StoreContext';
import { useShowToast } from '../../../context/ToastContext';
import { getRemainingSeconds } from '../../../domain/focus/session';
import { formatDuration } from '../../../utils/formatting';
import { Countdown } from './Countdown';
import { RunningLayout } from './RunningLayout';

export const SessionView = ({ session, task }) => {
  const { t } = useTranslation();
  const { pauseFocus, resumeFocus, stopFocus } = useActions();
  const showToast = useShowToast();
  const isPaused = session.state === 'paused';

  const stopSession = () => {
    const { error, session: savedSession } = stopFocus();
    if (savedSession) {
      const duration = formatDuration(savedSession.activeSeconds);
      showToast({ message: t('focus.saved', { duration }) });
    } else if (!error) {
      showToast({ message: t('focus.discarded'), isError: true });
    }
  };

  return (
    <RunningLayout
      message={task?.title}
      countdown={
        <Countdown
          endsAt={session.endsAt}
          getSeconds={now => getRemainingSeconds(session, now)}
          totalSeconds={session.plannedMinutes * 60}
          caption={
            isPaused
              ? t('focus.paused')
              : t('focus.ofMinutes', { count: session.plannedMinutes })
          }
        />
      }
    >
      <Button
        icon={faStop}
        label={t('focus.stop')}
        variant="quiet"
        className="grow"
        onPress={stopSession}
      />
      <Button
        icon={isPaused ? faPlay : faPause}
        label={t(isPaused ? 'focus.resume' : 'focus.pause')}
        tone="focus"
        className="min-w-[140px] grow-[3]"
        onPress={isPaused ? resumeFocus : pauseFocus}
      />
    </RunningLayout>
  );
};
