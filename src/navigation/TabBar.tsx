import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  Touchable,
  useBrowserBack,
  useSurfaceStyle,
  type IconName,
} from '@/components';
import type { TabRoutes } from '@/screens/routes';
import { MAX_CONTENT_WIDTH, RADII, useLayoutMode, useTheme } from '@/theme';

const TABS: readonly { name: keyof TabRoutes; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Roll', icon: 'dice-outline', activeIcon: 'dice' },
  { name: 'History', icon: 'time-outline', activeIcon: 'time' },
  { name: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { isCompact, isSplit } = useLayoutMode();
  const activePillStyle = useSurfaceStyle('surfaceSelected');
  useBrowserBack(state.index > 0 ? () => navigation.navigate('Roll') : undefined);
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
  };
  return (
    <View role="navigation" style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabList}>
        {TABS.map(({ name, icon, activeIcon }, index) => {
          const isActive = state.index === index;
          const color = isActive ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              testID={`tab-${name.toLowerCase()}`}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: state.routes[index].key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
              style={[styles.tab, isCompact && isSplit && styles.inlineTab]}
            >
              <View style={[styles.pill, isActive && activePillStyle]}>
                <Icon name={isActive ? activeIcon : icon} size={18} color={color} />
              </View>
              <AppText variant="small" color={color} maxFontSizeMultiplier={1.5}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabList: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: RADII.small,
  },
  inlineTab: { flexDirection: 'row', gap: 8 },
  pill: {
    width: 48,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
