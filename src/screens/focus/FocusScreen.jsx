import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useFormatOptions } from '../../context/useFormatOptions';
import { useScreenData } from '../../context/useScreenData';
import { findLiveSession } from '../../domain/focus/session';
import { findById } from '../../utils/collections';
import { getLocalTime, getTimestampDate } from '../../utils/dates';
import { formatTime } from '../../utils/formatting';
import { BreakView } from './components/BreakView';
import { CompletionView } from './components/CompletionView';
import { FocusTotalCard } from './components/FocusTotalCard';
import { SessionView } from './components/SessionView';
import { SetupView } from './components/SetupView';
import { useFocusSetup } from './useFocusSetup';

function findCompletedToday(focusSessions, sessionId, today) {
  const session = findById(focusSessions, sessionId);
  return session && getTimestampDate(session.endedAt) === today
    ? session
    : null;
}

function useCaption({ liveSession, focusBreak, completedSession }) {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const endsAt = (liveSession ?? focusBreak)?.endsAt;
  if (endsAt) {
    const time = formatTime(getLocalTime(new Date(endsAt)), formatOptions);
    return t('focus.endsAt', { time });
  }
  if (liveSession) {
    return t('focus.pausedCaption');
  }
  return t(completedSession ? 'focus.completedCaption' : 'focus.idleCaption');
}

export const FocusScreen = () => {
  const { t } = useTranslation();
  const { focusSessions, focusBreak, completedSessionId, tasks, today } =
    useScreenData(
      'focusSessions',
      'focusBreak',
      'completedSessionId',
      'tasks',
      'today',
    );
  const liveSession = findLiveSession(focusSessions);
  const completedSession = findCompletedToday(
    focusSessions,
    completedSessionId,
    today,
  );
  const setup = useFocusSetup(liveSession);
  const task = findById(
    tasks,
    (liveSession ?? completedSession ?? setup).taskId,
  );
  const caption = useCaption({ liveSession, focusBreak, completedSession });

  function renderTimer() {
    if (liveSession) {
      return <SessionView session={liveSession} task={task} />;
    }
    if (focusBreak) {
      return <BreakView focusBreak={focusBreak} />;
    }
    if (completedSession) {
      return <CompletionView session={completedSession} task={task} />;
    }
    return (
      <SetupView
        minutes={setup.minutes}
        task={task?.status === 'open' ? task : undefined}
        onMinutesChange={setup.setMinutes}
        onTaskChange={setup.setTaskId}
      />
    );
  }

  return (
    <ScrollScreen>
      <TabHeader caption={caption} title={t('focus.title')} />
      {renderTimer()}
      <FocusTotalCard focusSessions={focusSessions} today={today} />
    </ScrollScreen>
  );
};
