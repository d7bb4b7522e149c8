import { View } from 'react-native';
import { useHasLargeText } from '../../../components/hooks/useHasLargeText';

/** The choices under a row, aligned with its label. */
export const ChipRow = ({ label, children }) => (
  <View
    role="radiogroup"
    aria-label={label}
    className={`-mt-1 flex-row flex-wrap gap-x-1.5 gap-y-2.5 pb-3 pr-2 ${useHasLargeText() ? 'pl-4' : 'pl-indent'}`}
  >
    {children}
  </View>
);
