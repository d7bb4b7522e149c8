import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpenOneOff } from '../../domain/tasks/filters';
import { Touchable } from '../Touchable';
import { CardSlice } from './CardSlice';
import { CheckCircle } from './CheckCircle';
import { SwipeableRow } from './SwipeableRow';
import { TaskSummary } from './TaskSummary';

/** `commands` holds toggleTask, openTask, postponeTask and deleteTask. */
export const TaskRow = memo(
  ({ isFirst, isLast, canCheck, commands, ...summaryProps }) => {
    const { t } = useTranslation();
    const { task, isChecked } = summaryProps;
    const deleteAction = {
      name: 'delete',
      icon: faTrash,
      tone: 'danger',
      label: t('common.delete'),
      onCommit: () => commands.deleteTask(task),
    };
    const postponeAction = isOpenOneOff(task)
      ? {
          name: 'postpone',
          icon: faCalendarPlus,
          tone: 'streak',
          label: t('task.postpone'),
          onCommit: () => commands.postponeTask(task),
        }
      : null;
    const actions = [postponeAction, deleteAction].filter(Boolean);

    const runAccessibilityAction = ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onCommit();

    const renderContent = isSwiping => (
      <View className="flex-row bg-card">
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={isChecked}
          disabled={!canCheck}
          className="w-[54px] items-center justify-center pl-1"
          onPress={isSwiping ? undefined : () => commands.toggleTask(task)}
        >
          <CheckCircle isChecked={isChecked} priority={task.priority} />
        </Touchable>
        <TaskSummary
          {...summaryProps}
          accessibilityActions={actions.map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={runAccessibilityAction}
          onPress={isSwiping ? undefined : () => commands.openTask(task)}
        />
      </View>
    );

    return (
      <CardSlice isFirst={isFirst} isLast={isLast}>
        <SwipeableRow
          testID={`swipe-${task.id}`}
          rightSwipeAction={postponeAction}
          leftSwipeAction={deleteAction}
          renderContent={renderContent}
        />
      </CardSlice>
    );
  },
);
