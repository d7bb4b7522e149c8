import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useIsNarrowWindow } from '../../../components/layout/useIsNarrowWindow';
import { BREAK_MINUTES } from '../../../constants/limits';
import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../context/StoreContext';
import { getTimestampDate } from '../../../utils/dates';
import { MarkDoneCard } from './MarkDoneCard';
import { IsCompactContext } from '../../../components/ListRow';

export const CompletionControls = ({ session, task, onStartNext }) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { startBreak, dismissCompletion } = useActions();
  const isCompact = useContext(IsCompactContext);
  const size = isCompact ? 'small' : 'large';
  const hasIcons = !useIsNarrowWindow();

  useEffect(() => {
    haptics.triggerSuccess();
  }, [haptics]);

  return (
    <View className={isCompact ? 'gap-2' : 'gap-3'}>
      {task && (
        <MarkDoneCard task={task} date={getTimestampDate(session.startedAt)} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={hasIcons && faMugHot}
          label={t('focus.takeBreak', { minutes: BREAK_MINUTES })}
          className="grow"
          size={size}
          onPress={startBreak}
        />
        <Button
          icon={hasIcons && faPlay}
          label={t('focus.startNext')}
          variant="tinted"
          tone="focus"
          className="grow"
          size={size}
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
