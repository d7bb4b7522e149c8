import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faLifeRing } from '@fortawesome/free-solid-svg-icons/faLifeRing';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUpload } from '@fortawesome/free-solid-svg-icons/faUpload';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { useHasLargeText } from '../../../components/layout/useHasLargeText';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useShareRecoveryCopies } from '../../../components/notices/RecoveryDialog';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppState } from '../../../context/StoreContext';
import { isFeatureAllowed } from '../../../domain/premium/limits';
import { useBackupCommands } from '../useBackupCommands';
import { useEraseCommand } from '../useEraseCommand';
import { ActionRow } from './ActionRow';

/** The ListRow props that mark a row as Premium while backups are locked. */
function useLockProps(isAllowed) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  if (isAllowed) {
    return {};
  }
  return hasLargeText
    ? { caption: t('premium.name') }
    : { accessory: <Pill label={t('premium.name')} tone="streak" /> };
}

export const DataRows = () => {
  const { t } = useTranslation();
  const isAllowed = useAppState(state => isFeatureAllowed('backup', state));
  const hasRecoveryCopies = useAppState(state => state.hasRecoveryCopies);
  const lockProps = useLockProps(isAllowed);
  const { busyCommand, exportBackup, importBackup } = useBackupCommands();
  const shareRecoveryCopies = useShareRecoveryCopies();
  const eraseAllData = useEraseCommand();
  const isAnyBusy = busyCommand !== null;

  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <RowGroup>
        <ActionRow
          icon={faUpload}
          label={t('backup.export')}
          isBusy={busyCommand === 'export'}
          disabled={isAnyBusy}
          onPress={exportBackup}
          {...lockProps}
        />
        <ActionRow
          icon={faDownload}
          label={t('backup.import')}
          isBusy={busyCommand === 'import'}
          disabled={isAnyBusy}
          onPress={importBackup}
          {...lockProps}
        />
        {hasRecoveryCopies && (
          <ListRow
            icon={faLifeRing}
            label={t('recovery.settingsRow')}
            caption={t('recovery.settingsCaption')}
            disabled={isAnyBusy}
            onPress={shareRecoveryCopies}
          />
        )}
        <ListRow
          icon={faTrash}
          label={t('erase.action')}
          tone="danger"
          disabled={isAnyBusy}
          onPress={eraseAllData}
        />
      </RowGroup>
      <AppText variant="caption" tone="foreground-muted" className="px-1 pt-2">
        {t(isAllowed ? 'settings.dataNote' : 'settings.dataNoteFree')}
      </AppText>
    </>
  );
};
