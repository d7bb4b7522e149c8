import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useFormatOptions } from '../../context/useFormatOptions';
import { useScreenData } from '../../context/useScreenData';
import { findCompletedSession } from '../../domain/focus/completion';
import { findTimer, getTimerMode } from '../../domain/focus/timer';
import { getLocalTime } from '../../utils/dates';
import { formatTime } from '../../utils/formatting';
import { CompletionControls } from './components/CompletionControls';
import { DayTotalRow } from './components/DayTotalRow';
import { FocusDial } from './components/FocusDial';
import { SetupControls } from './components/SetupControls';
import { BreakControls, SessionControls } from './components/TimerControls';
import { useFocusSetup } from './useFocusSetup';

function getMode(timer, completedSession) {
  if (timer) {
    return getTimerMode(timer);
  }
  return completedSession ? 'completed' : 'idle';
}

function useCaption(mode, endsAt) {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const time =
    endsAt && formatTime(getLocalTime(new Date(endsAt)), formatOptions);
  return t(`focus.captions.${mode}`, { time });
}

export const FocusScreen = () => {
  const { t } = useTranslation();
  const data = useScreenData('focusSessions', 'focusBreak', 'tasks', 'today');
  const { focusSessions, today } = data;
  const timer = findTimer(data);
  const completedSession = findCompletedSession(focusSessions);
  const mode = getMode(timer, completedSession);
  const setup = useFocusSetup(data);
  const caption = useCaption(mode, timer?.endsAt);

  function renderControls() {
    switch (mode) {
      case 'idle':
        return <SetupControls setup={setup} />;
      case 'completed':
        return (
          <CompletionControls
            session={completedSession}
            task={setup.task}
            onStartNext={setup.startSession}
          />
        );
      case 'break':
        return <BreakControls />;
      default:
        return <SessionControls session={timer} task={setup.task} />;
    }
  }

  return (
    <ScrollScreen>
      <TabHeader caption={caption} title={t('focus.title')} />
      <FocusDial
        mode={mode}
        timer={timer}
        minutes={setup.minutes}
        completedSession={completedSession}
      />
      <View className="mt-4 min-h-44">{renderControls()}</View>
      <DayTotalRow focusSessions={focusSessions} today={today} />
    </ScrollScreen>
  );
};
