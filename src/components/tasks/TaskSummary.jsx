import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRIORITY_TONES } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { hasReminder } from '../../domain/tasks/filters';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Icon } from '../Icon';
import { StreakPill } from '../StreakPill';
import { Touchable } from '../Touchable';
import { describeTask } from './describeTask';

const Detail = ({ icon, color, text, tone = 'foreground-muted' }) => (
  <View className="max-w-full flex-row items-center gap-1">
    {icon ? (
      <Icon icon={icon} size={11} tone={tone} />
    ) : (
      <ColorDot color={color} />
    )}
    <AppText variant="caption" tone={tone} className="shrink" numberOfLines={1}>
      {text}
    </AppText>
  </View>
);

/** The tappable part of a row: title, details, priority and streak. */
export const TaskSummary = ({
  task,
  category,
  isChecked,
  streak,
  showsDate,
  ...touchableProps
}) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const isReminded = useAppState(
    state => state.settings.remindersOn && hasReminder(task),
  );
  const details = describeTask(task, {
    category,
    isReminded,
    showsDate,
    formatOptions,
    t,
  });
  const { title, priority } = task;
  const label = [
    title,
    ...details.map(detail => detail.text),
    streak > 0 && t('task.streak', { count: streak }),
    priority > 0 && t('priority.label', { level: t(`priority.${priority}`) }),
    isReminded && t('task.reminderOn'),
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={label.join(', ')}
      className="min-h-row flex-1 flex-row items-center gap-2.5 py-2.5 pr-4"
      {...touchableProps}
    >
      <View className="flex-1">
        <AppText
          variant="row"
          tone={isChecked ? 'foreground-muted' : 'foreground'}
          className={isChecked ? 'line-through' : ''}
          numberOfLines={2}
        >
          {title}
        </AppText>
        <View className="flex-row flex-wrap gap-x-2.5">
          {details.map((detail, index) => (
            <Detail key={index} {...detail} />
          ))}
        </View>
      </View>
      {priority > 0 && (
        <Icon icon={faFlag} size={13} tone={PRIORITY_TONES[priority]} />
      )}
      {streak > 0 && <StreakPill streak={streak} />}
    </Touchable>
  );
};
