import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FocusLengthSheet } from '../../../components/FocusLengthSheet';
import { FocusPresets } from '../../../components/FocusPresets';
import { ListRow } from '../../../components/ListRow';
import { usePresentOverlay } from '../../../context/OverlayContext';
import { useActions, useAppState } from '../../../context/StoreContext';
import { TaskPickerSheet } from './TaskPickerSheet';
import { TimerRing } from './TimerRing';

/** `onChange` takes `{ minutes }` or `{ taskId }`. */
export const SetupView = ({ chosenMinutes, task, onChange }) => {
  const { t } = useTranslation();
  const { startFocus } = useActions();
  const presentOverlay = usePresentOverlay();
  const defaultMinutes = useAppState(state => state.settings.defaultFocusMin);
  const minutes = chosenMinutes ?? defaultMinutes;
  const taskId = task?.id ?? null;

  const pickCustomLength = async () => {
    const title = t('focus.customTitle');
    const choice = await presentOverlay(FocusLengthSheet, { title, minutes });
    if (choice !== undefined) {
      onChange({ minutes: choice });
    }
  };

  const pickTask = async () => {
    const choice = await presentOverlay(TaskPickerSheet, { taskId });
    if (choice !== undefined) {
      onChange({ taskId: choice });
    }
  };

  return (
    <View className="gap-3">
      <View className="pb-2">
        <TimerRing
          seconds={minutes * 60}
          totalSeconds={minutes * 60}
          caption={t('focus.ready')}
        />
      </View>
      <FocusPresets
        minutes={minutes}
        onChange={preset => onChange({ minutes: preset })}
        onCustomPress={pickCustomLength}
      />
      <Card>
        <ListRow
          icon={faLink}
          iconTone="focus"
          label={task?.title ?? t('focus.linkTask')}
          aria-label={task && t('focus.linkedTask', { title: task.title })}
          tone={task ? 'foreground' : 'foreground-muted'}
          onPress={pickTask}
        />
      </Card>
      <Button
        icon={faPlay}
        label={t('focus.start')}
        tone="focus"
        onPress={() => startFocus({ plannedMinutes: minutes, taskId })}
      />
    </View>
  );
};
