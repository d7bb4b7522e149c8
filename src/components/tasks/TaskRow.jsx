import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIZES } from '../../constants/tokens';
import { isHabit } from '../../domain/habits/schedule';
import { HabitDay } from '../HabitDay';
import { Touchable } from '../Touchable';
import { CardSlice } from './CardSlice';
import { CheckCircle } from './CheckCircle';
import { hasSameRowProps } from './hasSameRowProps';
import { SwipeableRow } from './SwipeableRow';
import { TaskSummary } from './TaskSummary';

// Each key is also the name of an accessibility action and of its label.
const SWIPE_ACTIONS = {
  postpone: {
    icon: faCalendarPlus,
    tone: 'streak',
    runCommand: (commands, task) => commands.postponeTask(task),
  },
  skip: {
    icon: faForward,
    tone: 'streak',
    runCommand: (commands, task) => commands.setHabitToday(task, 'skipped'),
  },
  unskip: {
    icon: faRotateLeft,
    tone: 'primary',
    runCommand: (commands, task) => commands.setHabitToday(task, 'none'),
  },
  delete: {
    icon: faTrash,
    tone: 'danger',
    runCommand: (commands, task) => commands.deleteTask(task),
  },
};

function findRightSwipeName({ task, status, canCheck }) {
  if (!isHabit(task)) {
    return status === 'pending' ? 'postpone' : null;
  }
  if (!canCheck) {
    return null;
  }
  return status === 'skipped' ? 'unskip' : 'skip';
}

/** `row` is the result of TaskList's getRowState, with the list's display options. */
export const TaskRow = memo(({ isFirst, isLast, commands, ...row }) => {
  const { t } = useTranslation();
  const { task, status, canCheck } = row;
  const createAction = name =>
    name && {
      ...SWIPE_ACTIONS[name],
      name,
      label: t(`task.actions.${name}`),
      onCommit: () => SWIPE_ACTIONS[name].runCommand(commands, task),
    };
  const rightSwipeAction = createAction(findRightSwipeName(row));
  const leftSwipeAction = createAction('delete');

  const renderContent = isSwiping => (
    <View className="flex-row bg-card">
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={status === 'done'}
        disabled={!canCheck}
        className="w-indent items-center justify-center pl-1"
        onPress={isSwiping ? undefined : () => commands.toggleTask(task)}
      >
        {status === 'skipped' ? (
          <HabitDay status="skipped" size={SIZES.icon} />
        ) : (
          <CheckCircle isChecked={status === 'done'} priority={task.priority} />
        )}
      </Touchable>
      <TaskSummary
        row={row}
        accessibilityActions={[rightSwipeAction, leftSwipeAction]
          .filter(Boolean)
          .map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          SWIPE_ACTIONS[nativeEvent.actionName].runCommand(commands, task)
        }
        onPress={isSwiping ? undefined : () => commands.openTask(task)}
      />
    </View>
  );

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <SwipeableRow
        testID={`swipe-${task.id}`}
        rightSwipeAction={rightSwipeAction}
        leftSwipeAction={leftSwipeAction}
        renderContent={renderContent}
      />
    </CardSlice>
  );
}, hasSameRowProps);
