import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useTranslation } from 'react-i18next';
import { usePresentOverlay } from '../../context/OverlayContext';
import { useAppState } from '../../context/StoreContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { listDaySessions } from '../../domain/focus/totals';
import { findById } from '../../utils/collections';
import { formatDuration } from '../../utils/formatting';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { formatSessionTimes } from './formatSessionTimes';
import { SessionEditorSheet } from './SessionEditorSheet';

const SessionRow = ({ session, onPress }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const task = useAppState(state => findById(state.tasks, session.taskId));
  return (
    <ListRow
      testID="session-row"
      icon={faStopwatch}
      iconTone="focus"
      label={task?.title ?? t('focus.noTask')}
      caption={formatSessionTimes(session, formatOptions)}
      accessory={
        <AppText variant="section">
          {formatDuration(session.activeSeconds)}
        </AppText>
      }
      onPress={onPress}
    />
  );
};

/** A card of the sessions that count on `date`. Each row opens the editor. */
export const SessionRows = ({ date }) => {
  const { t } = useTranslation();
  const presentOverlay = usePresentOverlay();
  const focusSessions = useAppState(state => state.focusSessions);
  const openEditor = session =>
    presentOverlay(SessionEditorSheet, { session, date });

  return (
    <RowGroup>
      {listDaySessions(focusSessions, date).map(session => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={() => openEditor(session)}
        />
      ))}
      <ListRow
        icon={faPlus}
        tone="primary"
        label={t('focus.sessions.add')}
        hasChevron={false}
        onPress={() => openEditor(null)}
      />
    </RowGroup>
  );
};
