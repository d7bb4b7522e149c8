import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { useAppState } from '../../../context/StoreContext';

/** Why no reminder would arrive, as a text key, or null. */
function getBlockerKey({ settings, notificationPermission }, draft) {
  if (draft.dueTime === null) {
    return 'editor.reminderNeedsTime';
  }
  if (!draft.reminderOn) {
    return null;
  }
  if (!settings.remindersOn) {
    return 'editor.remindersOff';
  }
  return notificationPermission === 'denied'
    ? 'editor.notificationsDenied'
    : null;
}

export const ReminderField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const blockerKey = useAppState(state => getBlockerKey(state, draft));
  const hasTime = draft.dueTime !== null;
  return (
    <SwitchRow
      icon={faBell}
      label={t('editor.remindMe')}
      caption={blockerKey && t(blockerKey)}
      isOn={hasTime && draft.reminderOn}
      disabled={!hasTime}
      onChange={reminderOn => onChange({ reminderOn })}
    />
  );
};
