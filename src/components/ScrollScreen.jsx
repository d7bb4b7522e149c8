import { ScrollView } from 'react-native';
import { useScrollProps } from './hooks/useScrollProps';
import { Screen } from './Screen';

/** A screen whose `children` scroll under an optional fixed `header`. */
export const ScrollScreen = ({ header, children, ...scrollViewProps }) => {
  const scrollProps = useScrollProps();
  return (
    <Screen>
      {header}
      <ScrollView {...scrollProps} {...scrollViewProps}>
        {children}
      </ScrollView>
    </Screen>
  );
};
