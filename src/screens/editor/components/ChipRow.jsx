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
      className={`-mt-1 flex-row flex-wrap gap-y-2.5 pb-3 ${isIndented ? 'gap-x-1.5 pl-indent' : 'gap-x-1 pl-2.5'}`}
    >
      {children}
    </View>
  );
};
