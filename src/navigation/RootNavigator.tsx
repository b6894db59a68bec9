import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createLazyComponent, loadLazyBundle } from '@/lazy';
import { RollScreen } from '@/screens/RollScreen';
import {
  useAppNavigation,
  type StackedScreenProps,
  type StackRoutes,
  type TabRoutes,
} from '@/screens/routes';

import { TabBar } from './TabBar';

// Off by default in a browser, where a hidden tab would be styled and take the keyboard focus.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

/** Every screen draws its own header. */
const SCREEN_OPTIONS = { headerShown: false };

function createStackedScreen(Screen: ComponentType<StackedScreenProps>) {
  return function StackedScreen() {
    const navigation = useAppNavigation();
    // A screen that is sliding out still takes taps.
    const closeScreen = () => {
      if (navigation.isFocused()) navigation.goBack();
    };
    return <Screen onClose={closeScreen} />;
  };
}

const HistoryScreen = createLazyComponent('HistoryScreen');
const SettingsScreen = createLazyComponent('SettingsScreen');
const CustomDiceScreen = createStackedScreen(createLazyComponent('CustomDiceScreen'));
const PresetsScreen = createStackedScreen(createLazyComponent('PresetsScreen'));
const FairnessScreen = createStackedScreen(createLazyComponent('FairnessScreen'));
const HowToScreen = createStackedScreen(createLazyComponent('HowToScreen'));

function TabNavigator() {
  useEffect(() => {
    const frameId = requestAnimationFrame(loadLazyBundle);
    return () => cancelAnimationFrame(frameId);
  }, []);
  return (
    <Tab.Navigator
      // Android destroys the GL context of a detached view.
      detachInactiveScreens={Platform.OS !== 'android'}
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Roll" component={RollScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CustomDice" component={CustomDiceScreen} />
      <Stack.Screen name="Presets" component={PresetsScreen} />
      <Stack.Screen name="Fairness" component={FairnessScreen} />
      <Stack.Screen name="HowTo" component={HowToScreen} />
    </Stack.Navigator>
  );
}
