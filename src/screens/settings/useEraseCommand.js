import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/overlays/useConfirm';
import { usePresentOverlay } from '../../context/OverlayContext';
import { useActions } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { EraseDialog } from './components/EraseDialog';

/** Returns a function that asks for the typed word, erases, and opens Today. */
export function useEraseCommand() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const presentOverlay = usePresentOverlay();
  const askConfirmation = useConfirm();
  const showToast = useShowToast();

  return async function eraseAllData() {
    if (!(await presentOverlay(EraseDialog))) {
      return;
    }
    const { error } = await actions.eraseAllData();
    // AppNotices reports the only other error, a failed write.
    if (error === 'eraseIncomplete') {
      askConfirmation({
        icon: faTriangleExclamation,
        tone: 'streak',
        title: t('erase.incompleteTitle'),
        message: t('erase.incompleteMessage'),
      });
    } else if (!error) {
      showToast({ message: t('erase.done') });
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  };
}
