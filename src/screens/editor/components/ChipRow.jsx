import { useWindowDimensions, View } from 'react-native';

const MIN_WIDTH_FOR_INDENT = 380;

/** The choices under a row, aligned with its label where they fit on one line. */
export const ChipRow = ({ label, children }) => {
  const { width, fontScale } = useWindowDimensions();
  const isIndented = width / fontScale >= MIN_WIDTH_FOR_INDENT;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`-mt-1 max-w-sm flex-row flex-wrap gap-x-1.5 gap-y-2.5 pb-3 pr-3 ${isIndented ? 'pl-indent' : 'pl-3'}`}
    >
      {children}
    </View>
  );
};
