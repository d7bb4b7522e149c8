import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IsCompactContext } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { hasHabitHistory, isHabit } from '../../domain/habits/schedule';
import { findTaskError } from '../../domain/tasks/task';
import { CategoryField } from './components/CategoryField';
import { DueDateField, EndField, StartField } from './components/DateFields';
import { EditorActions } from './components/EditorActions';
import { HistoryRow } from './components/HistoryRow';
import { PriorityField } from './components/PriorityField';
import { ReminderField } from './components/ReminderField';
import { RepeatField } from './components/RepeatField';
import { TimeField } from './components/TimeField';
import { TitleCard } from './components/TitleCard';
import { useEditorCommands } from './useEditorCommands';
import { useTaskDraft } from './useTaskDraft';

const ScheduleCard = ({ editor }) => {
  const fieldProps = { draft: editor.draft, onChange: editor.editFields };
  return isHabit(editor.draft) ? (
    <RowGroup className="mt-3">
      <RepeatField editor={editor} />
      <TimeField {...fieldProps} />
      <ReminderField {...fieldProps} />
      <StartField {...fieldProps} />
      <EndField {...fieldProps} />
    </RowGroup>
  ) : (
    <RowGroup className="mt-3">
      <DueDateField {...fieldProps} />
      <TimeField {...fieldProps} />
      <ReminderField {...fieldProps} />
      {/* A repeat would reopen the task and drop its completion. */}
      {editor.task.status === 'open' && <RepeatField editor={editor} />}
    </RowGroup>
  );
};

export const TaskEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const editor = useTaskDraft(route.params.taskId);
  const commands = useEditorCommands(editor);
  const { task, draft, checkedDates, editFields } = editor;
  const isValid = findTaskError(draft) === null;

  return (
    <Sheet
      isFullHeight
      handlesBack={false}
      title={t(isHabit(draft) ? 'editor.habitHeading' : 'editor.taskHeading')}
      action={
        <Button
          label={t('common.save')}
          size="small"
          disabled={!isValid}
          onPress={commands.saveAndClose}
        />
      }
      footer={
        <EditorActions
          task={task}
          draft={draft}
          isValid={isValid}
          commands={commands}
        />
      }
      onDismiss={() => navigation.goBack()}
    >
      <IsCompactContext value>
        <TitleCard editor={editor} onToggle={commands.saveAndToggle} />
        <ScheduleCard editor={editor} />
        <RowGroup className="mt-3">
          <PriorityField draft={draft} onChange={editFields} />
          <CategoryField draft={draft} onChange={editFields} />
          {hasHabitHistory(task, checkedDates) && (
            <HistoryRow
              task={task}
              checkedDates={checkedDates}
              disabled={!isValid}
              onPress={commands.saveAndOpenHistory}
            />
          )}
        </RowGroup>
      </IsCompactContext>
    </Sheet>
  );
};
