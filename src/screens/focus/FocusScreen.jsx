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
import { useFocusLayout } from './useFocusLayout';
import { IsCompactContext } from '../../components/ListRow';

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
  const { isCompact, dialSize, topMargin } = useFocusLayout();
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
      <TabHeader
        caption={caption}
        title={t('focus.title')}
        hasSettings={mode !== 'running'}
      />
      <View style={{ height: topMargin }} />
      <FocusDial
        size={dialSize}
        mode={mode}
        timer={timer}
        minutes={setup.minutes}
        completedSession={completedSession}
      />
      <View className={isCompact ? 'mt-2 min-h-36' : 'mb-2 mt-4 min-h-44'}>
        <IsCompactContext value={isCompact}>
          {renderControls()}
        </IsCompactContext>
      </View>
      <DayTotalRow focusSessions={focusSessions} today={today} />
    </ScrollScreen>
  );
};
