import { ScrollView } from 'react-native';
import { useScrollProps } from './useScrollProps';
import { Screen } from './Screen';

/** A screen whose `children` scroll under an optional fixed `header`. */
export const ScrollScreen = ({ header, children }) => {
  const scrollProps = useScrollProps();
  return (
    <Screen header={header}>
      <ScrollView {...scrollProps}>{children}</ScrollView>
    </Screen>
  );
};
