import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAppState } from '../context/StoreContext';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './components/TabBar';
import { ListsStack } from './ListsStack';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export const TabStack = () => {
  // An import or an erase also drops what the screens hold, such as a typed line.
  const replacementCount = useAppState(state => state.replacementCount);
  return (
    <Tab.Navigator
      key={replacementCount}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Lists" component={ListsStack} />
      <Tab.Screen name="Focus" component={FocusScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
    </Tab.Navigator>
  );
};
