import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { BREAK_MINUTES } from '../../../constants/limits';
import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../context/StoreContext';
import { getTimestampDate } from '../../../utils/dates';
import { MarkDoneCard } from './MarkDoneCard';

export const CompletionControls = ({ session, task, onStartNext }) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { startBreak, dismissCompletion } = useActions();

  useEffect(() => {
    haptics.triggerSuccess();
  }, [haptics]);

  return (
    <View className="gap-3">
      {task && (
        <MarkDoneCard task={task} date={getTimestampDate(session.startedAt)} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={faMugHot}
          label={t('focus.takeBreak', { minutes: BREAK_MINUTES })}
          className="grow"
          onPress={startBreak}
        />
        <Button
          icon={faPlay}
          label={t('focus.startNext')}
          variant="tinted"
          tone="focus"
          className="grow"
          onPress={onStartNext}
        />
      </View>
      <Button
        label={t('focus.finish')}
        variant="plain"
        tone="foreground-muted"
        size="small"
        className="-mt-2"
        onPress={dismissCompletion}
      />
    </View>
  );
};
