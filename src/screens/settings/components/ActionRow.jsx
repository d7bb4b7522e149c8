import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../context/ThemeContext';

/** A ListRow that shows a spinner and ignores taps while `isBusy`. */
export const ActionRow = ({ isBusy, ...rowProps }) => {
  const { colors } = useTheme();
  const busyProps = isBusy && {
    accessory: <ActivityIndicator aria-hidden color={colors.primary} />,
    hasChevron: false,
    disabled: true,
  };
  return <ListRow aria-busy={isBusy} {...rowProps} {...busyProps} />;
};
