import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { typeScale } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

export const TAB_BAR_HEIGHT = 60;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarActiveBackgroundColor: palette.primary,
    tabBarActiveTintColor: palette.onPrimary,
    tabBarInactiveTintColor: palette.onSurface,
    tabBarLabelStyle: { ...typeScale.caption, fontWeight: 'normal', marginHorizontal: -4 },
    tabBarBadgeStyle: {
      ...typeScale.captionStrong,
      backgroundColor: palette.error,
      color: palette.onError,
    },
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, borderTopWidth: 0 },
  };
}

export const tabOptions = (title: string, Glyph: LucideIcon): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ color }) => <Glyph aria-hidden color={color} size={24} />,
});
