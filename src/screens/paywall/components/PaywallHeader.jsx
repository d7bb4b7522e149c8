import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';

export const PaywallHeader = ({ onClose, children }) => {
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-content flex-row items-center justify-between self-center pb-1 pl-gutter pr-1 pt-4">
      <IconButton icon={faXmark} label={t('common.close')} onPress={onClose} />
      {children}
    </View>
  );
};
