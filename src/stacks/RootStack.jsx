import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useNotificationPresses } from '../components/navigation/useNotificationPresses';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { TaskEditorScreen } from '../screens/editor/TaskEditorScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { HabitHistoryScreen } from '../screens/stats/HabitHistoryScreen';
import { TabStack } from './TabStack';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );
}

export const RootStack = () => {
  const { splash } = useServices();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useNavigationTheme();
  const getStackOptions = useStackOptions();
  const [isReady, setIsReady] = useState(false);
  useNotificationPresses(navigationRef, isReady);

  const showFirstScreen = () => {
    setIsReady(true);
    splash.hide();
  };

  // The paywall is transparent too: a full-screen modal on iOS takes the root
  // view out of the window, and the toasts and dialogs with it.
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={showFirstScreen}
    >
      <Stack.Navigator screenOptions={getStackOptions()}>
        <Stack.Screen name="Tabs" component={TabStack} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="HabitHistory" component={HabitHistoryScreen} />
        <Stack.Group screenOptions={{ presentation: 'transparentModal' }}>
          <Stack.Screen
            name="TaskEditor"
            component={TaskEditorScreen}
            getId={({ params }) => params.taskId}
            options={getStackOptions('fade')}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={({ route }) => ({
              ...getStackOptions('slide_from_bottom'),
              // A backup continues into the share sheet or the picker, which iOS
              // cannot present during a modal's dismissal. No event marks its end:
              // `transitionEnd` reaches neither a removed route nor the one under
              // a transparent modal. A card's pop does not block a presentation.
              ...(route.params?.feature === 'backup' && {
                presentation: 'card',
              }),
            })}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
