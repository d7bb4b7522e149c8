import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailList } from '../../../components/DetailList';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useAppStore } from '../../../context/StoreContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { countRecords } from '../../../domain/backup/countRecords';
import { findLiveSession } from '../../../domain/focus/session';
import { getTimestampDate, getTimestampTime } from '../../../utils/dates';
import { formatCount, formatDate, formatTime } from '../../../utils/formatting';
import { CountTable } from './CountTable';

/** What an import drops or ends besides the counted records. */
function listLosses({ orphanedCheckCount }, { focusSessions, focusBreak }, t) {
  const describeLoss = (icon, key, options) => ({
    icon,
    text: t(`backup.preview.losses.${key}`, options),
  });
  return [
    findLiveSession(focusSessions) && describeLoss(faStopwatch, 'session'),
    focusBreak && describeLoss(faStopwatch, 'break'),
    orphanedCheckCount > 0 &&
      describeLoss(faLinkSlash, 'checks', {
        count: orphanedCheckCount,
        amount: formatCount(orphanedCheckCount),
      }),
    describeLoss(faSliders, 'preferences'),
  ].filter(Boolean);
}

/** Previews `backup` beside the current data. Closes with true to import it. */
export const ImportDialog = ({ backup, onClose }) => {
  const { t } = useTranslation();
  const { getState } = useAppStore();
  const formatOptions = useFormatOptions();
  // Taken once, because the import runs while the dialog fades out.
  const [currentState] = useState(getState);
  const { exportedAt } = backup;

  return (
    <ConfirmDialog
      icon={faDownload}
      tone="danger"
      title={t('backup.preview.title')}
      message={t('backup.preview.message', {
        date: formatDate(getTimestampDate(exportedAt), 'short', formatOptions),
        time: formatTime(getTimestampTime(exportedAt), formatOptions),
      })}
      confirmLabel={t('backup.preview.confirm')}
      onClose={onClose}
    >
      <CountTable
        currentCounts={countRecords(currentState)}
        incomingCounts={countRecords(backup)}
      />
      <DetailList items={listLosses(backup, currentState, t)} />
    </ConfirmDialog>
  );
};
