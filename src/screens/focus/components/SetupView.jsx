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
import { useActions } from '../../../context/StoreContext';
import { TaskPickerSheet } from './TaskPickerSheet';
import { TimerRing } from './TimerRing';

export const SetupView = ({ minutes, task, onMinutesChange, onTaskChange }) => {
  const { t } = useTranslation();
  const { startFocus } = useActions();
  const presentOverlay = usePresentOverlay();
  const taskId = task?.id ?? null;

  const pickCustomLength = async () => {
    const title = t('focus.customTitle');
    const choice = await presentOverlay(FocusLengthSheet, { title, minutes });
    if (choice !== undefined) {
      onMinutesChange(choice);
    }
  };

  const pickTask = async () => {
    const choice = await presentOverlay(TaskPickerSheet, { taskId });
    if (choice !== undefined) {
      onTaskChange(choice);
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
        onChange={onMinutesChange}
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
