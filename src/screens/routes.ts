import { useNavigation, type NavigationProp } from '@react-navigation/native';

export type TabRoutes = Record<'Roll' | 'History' | 'Settings', undefined>;
export type StackRoutes = Record<'Tabs' | 'CustomDice' | 'Presets' | 'Fairness', undefined>;

export function useAppNavigation() {
  return useNavigation<NavigationProp<TabRoutes & StackRoutes>>();
}
