import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useTaskErrorMessage } from '../../components/hooks/useTaskErrorMessage';
import { Sheet } from '../../components/overlays/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { isHabit } from '../../domain/habits/schedule';
import { findTaskError } from '../../domain/tasks/task';
import { CategoryField } from './components/CategoryField';
import { CompletedRow } from './components/CompletedRow';
import { DateField } from './components/DateField';
import { EditorActions } from './components/EditorActions';
import { PriorityField } from './components/PriorityField';
import { ReminderField } from './components/ReminderField';
import { RepeatField } from './components/RepeatField';
import { TextFields } from './components/TextFields';
import { TimeField } from './components/TimeField';
import { useEditorCommands } from './useEditorCommands';
import { useTaskDraft } from './useTaskDraft';

export const TaskEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const editor = useTaskDraft(route.params.taskId);
  const commands = useEditorCommands(editor);
  const { task, changes, draft, startDate, editFields } = editor;
  const errorMessage = useTaskErrorMessage(draft);
  const isRepeatError = findTaskError(draft) === 'repeatDaysEmpty';
  const isDone = task.status === 'done';
  const fieldProps = { draft, onChange: editFields };

  return (
    <Sheet
      isFullHeight
      handlesBack={false}
      title={t(isHabit(draft) ? 'editor.habitHeading' : 'editor.taskHeading')}
      action={
        <Button
          label={t('common.save')}
          size="small"
          disabled={Boolean(errorMessage)}
          onPress={commands.saveAndClose}
        />
      }
      onDismiss={() => navigation.goBack()}
    >
      <TextFields
        title={changes.title ?? task.title}
        notes={changes.notes ?? task.notes ?? ''}
        error={isRepeatError ? null : errorMessage}
        onChange={editFields}
      />
      {isDone && <CompletedRow task={task} />}
      <RowGroup className="mt-3">
        <DateField {...fieldProps} startDate={startDate} />
        <TimeField {...fieldProps} />
        <ReminderField {...fieldProps} />
        <CategoryField {...fieldProps} />
      </RowGroup>
      <PriorityField {...fieldProps} />
      {/* A repeat would reopen the task and drop its completion. */}
      {!isDone && (
        <RepeatField
          {...fieldProps}
          savedDays={task.repeatDays}
          error={isRepeatError ? errorMessage : null}
        />
      )}
      <EditorActions
        canStartFocus={!errorMessage}
        onStartFocus={commands.saveAndStartFocus}
        onDelete={commands.deleteAndClose}
      />
    </Sheet>
  );
};
