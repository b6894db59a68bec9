import {
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';

export type TabRoutes = Record<'Roll' | 'History' | 'Settings', undefined>;
export type StackedScreenName = 'CustomDice' | 'Presets' | 'Fairness' | 'HowTo';
export type StackRoutes = Record<StackedScreenName, undefined> &
  Record<'Tabs', NavigatorScreenParams<TabRoutes> | undefined>;

export interface StackedScreenProps {
  onClose: () => void;
}

export function useAppNavigation() {
  return useNavigation<NavigationProp<TabRoutes & StackRoutes>>();
}
