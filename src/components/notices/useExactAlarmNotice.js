import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { logError } from '../../utils/logError';
import { useConfirm } from '../overlays/useConfirm';

/** Offers Android's exact alarm permission once per device, when first needed. */
export function useExactAlarmNotice() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const askConfirmation = useConfirm();
  const needsExactAlarms = useAppState(state => state.needsExactAlarms);

  useEffect(() => {
    async function explainExactAlarms() {
      if (await notifier.wereExactAlarmsExplained()) {
        return;
      }
      const isAccepted = await askConfirmation({
        icon: faClock,
        tone: 'focus',
        title: t('exactAlarms.title'),
        message: t('exactAlarms.message'),
        confirmLabel: t('exactAlarms.allow'),
        cancelLabel: t('common.notNow'),
      });
      await Promise.all([
        notifier.markExactAlarmsExplained(),
        isAccepted && notifier.openExactAlarmSettings(),
      ]);
    }
    if (needsExactAlarms) {
      explainExactAlarms().catch(cause =>
        logError('explainExactAlarms', cause),
      );
    }
  }, [askConfirmation, needsExactAlarms, notifier, t]);
}
