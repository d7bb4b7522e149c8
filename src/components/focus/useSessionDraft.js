import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { getLocalTime, toLocalInstant } from '../../utils/dates';
import { formatDuration, formatInlineDate } from '../../utils/formatting';

/**
 * The editor's fields and commands. A null `session` drafts a new one on `date`.
 * `error` is the code of the last refused save, until the next edit.
 */
export function useSessionDraft({ session, date, onClose }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { actions, getState } = useAppStore();
  const showToast = useShowToast();
  const formatOptions = useFormatOptions();
  const [initialDraft] = useState(() => ({
    taskId: session?.taskId ?? null,
    minutesText: String(
      session
        ? Math.round(session.activeSeconds / 60)
        : getState().settings.defaultFocusMin,
    ),
    date,
    time: getLocalTime(clock.getNow()),
  }));
  const [draft, setDraft] = useState(initialDraft);
  const [error, setError] = useState();

  function editDraft(fields) {
    setDraft(currentDraft => ({ ...currentDraft, ...fields }));
    setError(undefined);
  }

  // An unedited length is not sent, so the stored seconds are not rounded.
  function updateSession({ taskId, minutesText }) {
    const isResized = minutesText !== initialDraft.minutesText;
    const minutes = isResized ? Number(minutesText) : undefined;
    return actions.updateSession(session.id, { taskId, minutes });
  }

  function addSession() {
    const result = actions.addSession({
      taskId: draft.taskId,
      minutes: Number(draft.minutesText),
      endInstant: toLocalInstant(draft.date, draft.time),
    });
    if (result.session) {
      const message = t('focus.sessions.added', {
        duration: formatDuration(result.session.activeSeconds),
        date: formatInlineDate(draft.date, formatOptions),
      });
      showToast({ message });
    }
    return result;
  }

  function saveDraft() {
    const result = session ? updateSession(draft) : addSession();
    setError(result.error);
    if (!result.error) {
      onClose();
    }
  }

  function deleteSession() {
    const { undo } = actions.deleteSession(session.id);
    if (undo) {
      showToast({ message: t('focus.sessions.deleted'), undo });
      onClose();
    }
  }

  const isDirty = !shallow(draft, initialDraft);
  return { draft, error, isDirty, editDraft, saveDraft, deleteSession };
}
