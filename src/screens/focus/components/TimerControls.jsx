import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTaskPicker } from '../../../components/focus/useTaskPicker';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { useShowToast } from '../../../context/ToastContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { getSessionDate } from '../../../domain/focus/totals';
import { formatDuration, formatInlineDate } from '../../../utils/formatting';
import { IsCompactContext } from '../../../components/ListRow';

const RoundButton = ({ icon, label, isMain = false, onPress }) => {
  const sizeClasses = useContext(IsCompactContext) ? 'h-16 w-16' : 'h-20 w-20';
  return (
    <Touchable className="items-center gap-2" onPress={onPress}>
      <View
        className={`${sizeClasses} items-center justify-center rounded-full ${isMain ? 'bg-focus' : 'bg-border'}`}
      >
        <Icon
          icon={icon}
          size={24}
          tone={isMain ? 'on-primary' : 'foreground'}
        />
      </View>
      <AppText variant="caption" tone="foreground-muted">
        {label}
      </AppText>
    </Touchable>
  );
};

const ButtonRow = ({ children }) => {
  const marginClass = useContext(IsCompactContext) ? 'mt-2' : 'mt-4';
  return (
    <View className={`flex-row justify-center gap-7 ${marginClass}`}>
      {children}
    </View>
  );
};

const TaskButton = ({ task, onPick }) => {
  const { t } = useTranslation();
  const pickTask = useTaskPicker({ task, onPick });
  return (
    <Touchable
      aria-label={task && t('focus.linkedTask', { title: task.title })}
      className="min-h-touch flex-row items-center justify-center gap-3 px-2"
      onPress={pickTask}
    >
      <AppText
        variant={task ? 'heading' : 'row'}
        tone={task ? 'foreground' : 'foreground-muted'}
        className="shrink text-center"
        numberOfLines={2}
      >
        {task?.title ?? t('focus.linkTask')}
      </AppText>
      <Icon icon={faChevronRight} size={12} tone="outline" />
    </Touchable>
  );
};

function useStopSession() {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const showToast = useShowToast();
  const formatOptions = useFormatOptions();
  return () => {
    const { error, session } = actions.stopFocus();
    if (session) {
      const date = getSessionDate(session);
      // The action refreshes `today`, which may have changed since the render.
      const { today } = getState();
      const message = t(date === today ? 'focus.saved' : 'focus.savedEarlier', {
        duration: formatDuration(session.activeSeconds),
        date: formatInlineDate(date, { ...formatOptions, today }),
      });
      showToast({ message });
    } else if (!error) {
      showToast({ message: t('focus.discarded'), isError: true });
    }
  };
}

export const SessionControls = ({ session, task }) => {
  const { t } = useTranslation();
  const { pauseFocus, resumeFocus, updateSession } = useActions();
  const stopSession = useStopSession();
  const isPaused = session.state === 'paused';
  return (
    <>
      <TaskButton
        task={task}
        onPick={taskId => updateSession(session.id, { taskId })}
      />
      <ButtonRow>
        <RoundButton
          icon={faStop}
          label={t('focus.stop')}
          onPress={stopSession}
        />
        <RoundButton
          isMain
          icon={isPaused ? faPlay : faPause}
          label={t(isPaused ? 'focus.resume' : 'focus.pause')}
          onPress={isPaused ? resumeFocus : pauseFocus}
        />
      </ButtonRow>
    </>
  );
};

export const BreakControls = () => {
  const { t } = useTranslation();
  const { endBreak } = useActions();
  return (
    <>
      <View className="min-h-touch justify-center">
        <AppText variant="heading" className="text-center">
          {t('focus.breakMessage')}
        </AppText>
      </View>
      <ButtonRow>
        <RoundButton
          icon={faForwardStep}
          label={t('focus.endBreak')}
          onPress={endBreak}
        />
      </ButtonRow>
    </>
  );
};
