import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DetailList } from '../DetailList';
import { Dialog } from '../overlays/Dialog';

const ICON_BY_KEY = {
  tasks: faCircleCheck,
  habitChecks: faFire,
  categories: faHashtag,
  focusSessions: faStopwatch,
  settings: faSliders,
  focusBreak: faStopwatch,
};

export function useShareRecoveryCopies() {
  const { t } = useTranslation();
  const actions = useActions();
  const showToast = useShowToast();
  return async function shareRecoveryCopies() {
    const { error } = await actions.shareRecoveryCopies();
    if (error) {
      showToast({ message: t(`backup.errors.${error}`), isError: true });
    }
  };
}

/** Lists the store's `recoveryNotice`. Closes with true on OK. */
export const RecoveryDialog = ({ notice, onClose }) => {
  const { t } = useTranslation();
  const shareRecoveryCopies = useShareRecoveryCopies();
  const items = Object.entries(notice).map(([key, count]) => ({
    icon: ICON_BY_KEY[key],
    text:
      count === null
        ? t(`recovery.keys.${key}`)
        : t(`recovery.records.${key}`, { count, amount: formatCount(count) }),
  }));

  return (
    <Dialog
      icon={faTriangleExclamation}
      tone="streak"
      title={t('recovery.title')}
      message={t('recovery.message')}
      onDismiss={onClose}
      buttons={
        <>
          <Button label={t('common.ok')} onPress={() => onClose(true)} />
          <Button
            label={t('recovery.share')}
            variant="neutral"
            onPress={shareRecoveryCopies}
          />
        </>
      }
    >
      <DetailList items={items} />
      <AppText
        variant="caption"
        tone="foreground-muted"
        className="text-center"
      >
        {t('recovery.copyNote')}
      </AppText>
    </Dialog>
  );
};
