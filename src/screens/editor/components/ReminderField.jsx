import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAppState } from '../../../context/StoreContext';

function getBlockerKey({ settings, notificationPermission }) {
  if (!settings.remindersOn) {
    return 'editor.remindersOff';
  }
  return notificationPermission === 'denied'
    ? 'editor.notificationsDenied'
    : null;
}

export const ReminderField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const blockerKey = useAppState(getBlockerKey);
  const hasTime = draft.dueTime !== null;
  const isOn = hasTime && draft.reminderOn;
  return (
    <SwitchRow
      icon={faBell}
      label={t('editor.remindMe')}
      caption={isOn && blockerKey ? t(blockerKey) : undefined}
      isOn={isOn}
      disabled={!hasTime}
      onChange={reminderOn => onChange({ reminderOn })}
    />
  );
};
