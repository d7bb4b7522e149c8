import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { Icon } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { BREAK_MINUTES } from '../../../constants/limits';
import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../context/StoreContext';
import { MarkDoneCard } from './MarkDoneCard';
import { useRingSize } from './TimerRing';

export const CompletionView = ({ session, task }) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { startBreak, dismissCompletion } = useActions();
  const size = useRingSize() * 0.75;
  const title = t('focus.completedTitle', { count: session.plannedMinutes });
  useAnnouncement(title);

  useEffect(() => {
    haptics.triggerSuccess();
  }, [haptics]);

  return (
    <View className="gap-3">
      <View className="items-center pb-1">
        <ProgressRing
          progress={1}
          size={size}
          strokeWidth={size * 0.08}
          trackTone="primary-surface"
          label={t('focus.completedCaption')}
        >
          <Icon icon={faCheck} size={size * 0.3} tone="primary" />
        </ProgressRing>
        <AppText role="heading" variant="figure" className="mt-4 text-center">
          {title}
        </AppText>
        <AppText tone="foreground-muted" className="mt-1 text-center">
          {t('focus.completedMessage')}
        </AppText>
      </View>
      {task && <MarkDoneCard task={task} />}
      <View className="gap-1">
        <Button
          icon={faMugHot}
          label={t('focus.takeBreak', { count: BREAK_MINUTES })}
          onPress={startBreak}
        />
        <Button
          label={t('focus.skip')}
          variant="plain"
          tone="foreground-muted"
          size="small"
          onPress={dismissCompletion}
        />
      </View>
    </View>
  );
};
