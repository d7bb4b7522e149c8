import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useAppStore } from '../../../context/StoreContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { countRecords } from '../../../domain/backup/countRecords';
import { getTimestampDate, getTimestampTime } from '../../../utils/dates';
import { formatDate, formatTime } from '../../../utils/formatting';
import { CountTable } from './CountTable';

/** Previews `backup` beside the current data. Closes with true to import it. */
export const ImportDialog = ({ backup, onClose }) => {
  const { t } = useTranslation();
  const { getState } = useAppStore();
  const formatOptions = useFormatOptions();
  // Taken once, because the import runs while the dialog fades out.
  const [currentCounts] = useState(() => countRecords(getState()));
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
        currentCounts={currentCounts}
        incomingCounts={countRecords(backup)}
      />
    </ConfirmDialog>
  );
};
