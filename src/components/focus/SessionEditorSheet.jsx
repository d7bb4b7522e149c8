import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppState } from '../../context/StoreContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { findById } from '../../utils/collections';
import {
  getLocalDate,
  getLocalTime,
  getTimestampTime,
  toLocalInstant,
} from '../../utils/dates';
import {
  formatInlineDate,
  formatRelativeDate,
  formatTime,
} from '../../utils/formatting';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FieldError } from '../forms/FieldError';
import { Sheet } from '../overlays/Sheet';
import { PickerRow } from '../forms/PickerRow';
import { RowGroup } from '../RowGroup';
import { FocusPresets } from './FocusPresets';
import { LinkedTaskCard } from './LinkedTaskCard';
import { MinutesField } from './MinutesField';
import { useSessionDraft } from './useSessionDraft';

const EndFields = ({ draft: { date, time }, error, onChange }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const instant = toLocalInstant(date, time);
  return (
    <View className="gap-2">
      {/* Above the rows, because an open picker can fill the sheet below them. */}
      <FieldError message={error} className="px-1" />
      <RowGroup>
        <PickerRow
          mode="date"
          icon={faCalendarDay}
          label={t('focus.sessions.date')}
          value={formatRelativeDate(date, formatOptions)}
          instant={instant}
          onPick={picked => onChange({ date: getLocalDate(picked) })}
        />
        <PickerRow
          mode="time"
          icon={faClock}
          label={t('focus.sessions.endTime')}
          value={formatTime(time, formatOptions)}
          instant={instant}
          onPick={picked => onChange({ time: getLocalTime(picked) })}
        />
      </RowGroup>
    </View>
  );
};

/** Edits `session`, which counts on `date`, or adds one there when it is null. */
export const SessionEditorSheet = ({ session, date, onClose }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { draft, error, isDirty, editDraft, saveDraft, deleteSession } =
    useSessionDraft({ session, date, onClose });
  const task = useAppState(state => findById(state.tasks, draft.taskId));

  return (
    <Sheet
      title={t(session ? 'focus.sessions.edit' : 'focus.sessions.add')}
      action={
        <Button label={t('common.save')} size="small" onPress={saveDraft} />
      }
      isDirty={isDirty}
      onDismiss={onClose}
    >
      <View className="gap-3">
        {session && (
          <AppText tone="foreground-muted" className="text-center">
            {t('focus.sessions.ended', {
              date: formatInlineDate(date, formatOptions),
              time: formatTime(
                getTimestampTime(session.endedAt),
                formatOptions,
              ),
            })}
          </AppText>
        )}
        <MinutesField
          value={draft.minutesText}
          error={
            error === 'focusLengthInvalid' && t('errors.focusLengthInvalid')
          }
          onChangeText={minutesText => editDraft({ minutesText })}
          onSubmitEditing={saveDraft}
        />
        <FocusPresets
          minutes={Number(draft.minutesText)}
          onChange={minutes => editDraft({ minutesText: String(minutes) })}
        />
        <LinkedTaskCard
          includesFinished
          task={task}
          onPick={taskId => editDraft({ taskId })}
        />
        {session ? (
          <Button
            icon={faTrash}
            label={t('focus.sessions.delete')}
            variant="tinted"
            tone="danger"
            onPress={deleteSession}
          />
        ) : (
          <EndFields
            draft={draft}
            error={error === 'sessionInFuture' && t('focus.sessions.inFuture')}
            onChange={editDraft}
          />
        )}
      </View>
    </Sheet>
  );
};
