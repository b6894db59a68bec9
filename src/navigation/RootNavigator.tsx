import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { preloadLazyComponents } from '@/components';
import { CustomDiceScreen } from '@/screens/CustomDiceScreen';
import { FairnessScreen } from '@/screens/FairnessScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { PresetsScreen } from '@/screens/PresetsScreen';
import { RollScreen } from '@/screens/RollScreen';
import type { StackRoutes, TabRoutes } from '@/screens/routes';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

/** Every screen draws its own header. */
const SCREEN_OPTIONS = { headerShown: false };

// With inline requires, `getComponent` defers a screen's modules until it is opened.
function TabNavigator() {
  useEffect(() => {
    const timeoutId = setTimeout(preloadLazyComponents);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <Tab.Navigator
      // Android destroys the GL context of a detached view.
      detachInactiveScreens={Platform.OS !== 'android'}
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Roll" component={RollScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CustomDice" getComponent={() => CustomDiceScreen} />
      <Stack.Screen name="Presets" getComponent={() => PresetsScreen} />
      <Stack.Screen name="Fairness" getComponent={() => FairnessScreen} />
    </Stack.Navigator>
  );
}
