import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CategoryListScreen } from '../screens/lists/CategoryListScreen';
import { FixedListScreen } from '../screens/lists/FixedListScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { SearchScreen } from '../screens/lists/SearchScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

export const ListsStack = () => {
  const getStackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={getStackOptions()}>
      <Stack.Screen name="ListsOverview" component={ListsScreen} />
      <Stack.Screen name="FixedList" component={FixedListScreen} />
      <Stack.Screen name="CategoryList" component={CategoryListScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
    </Stack.Navigator>
  );
};
