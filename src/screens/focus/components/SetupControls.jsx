import { useContext } from 'react';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FocusLengthSheet } from '../../../components/focus/FocusLengthSheet';
import { FocusPresets } from '../../../components/focus/FocusPresets';
import { LinkedTaskCard } from '../../../components/focus/LinkedTaskCard';
import { usePresentOverlay } from '../../../context/OverlayContext';
import { IsCompactContext } from '../../../components/ListRow';

export const SetupControls = ({ setup }) => {
  const { t } = useTranslation();
  const isCompact = useContext(IsCompactContext);
  const presentOverlay = usePresentOverlay();
  const { minutes, openTask, setMinutes, setTaskId, startSession } = setup;

  const pickCustomLength = async () => {
    const title = t('focus.customTitle');
    const choice = await presentOverlay(FocusLengthSheet, { title, minutes });
    if (choice !== undefined) {
      setMinutes(choice);
    }
  };

  return (
    <View className={isCompact ? 'gap-2' : 'gap-3'}>
      <FocusPresets
        minutes={minutes}
        onChange={setMinutes}
        onCustomPress={pickCustomLength}
      />
      <LinkedTaskCard task={openTask} onPick={setTaskId} />
      <Button
        icon={faPlay}
        label={t('focus.start')}
        tone="focus"
        size={isCompact ? 'small' : 'large'}
        onPress={startSession}
      />
    </View>
  );
};
