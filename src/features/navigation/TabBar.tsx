import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Glyph, type GlyphName } from '@/shared/ui/Glyph';
import { space, typography, useColors } from '@/shared/ui/theme';

const tab = (title: string, icon: GlyphName) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Glyph name={icon} size={24} color={focused ? 'primary' : 'muted'} />
  ),
});

export function TabBar() {
  const { t } = useWording();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typography.badge, textTransform: 'uppercase', letterSpacing: 0.4 },
        tabBarStyle: {
          height: 66 + bottom,
          paddingTop: space.xs,
          backgroundColor: colors.card,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tabs.Screen name="index" options={tab(t('home.title'), 'wallet')} />
      <Tabs.Screen name="settings" options={tab(t('settings.title'), 'settings')} />
    </Tabs>
  );
}
