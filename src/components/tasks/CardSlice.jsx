import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** One row's segment of a card, for virtualised lists that cannot nest rows. */
export const CardSlice = ({ isFirst, isLast, children }) => {
  const { shadows } = useTheme();
  const cornerClasses = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;
  return (
    <View
      className={`overflow-hidden bg-card ${cornerClasses}`}
      style={shadows.card}
    >
      {children}
      {!isFirst && (
        <View className="absolute left-indent right-0 top-0 h-px bg-border" />
      )}
    </View>
  );
};
