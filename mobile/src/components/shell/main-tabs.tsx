import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { TEXT_VARIANTS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: '(spots)', labelKey: 'tabs.spots', icon: 'location' },
  { route: 'forecast', labelKey: 'tabs.forecast', icon: 'partly-sunny' },
  { route: 'community', labelKey: 'tabs.community', icon: 'people' },
  { route: 'log', labelKey: 'tabs.log', icon: 'journal' },
  { route: 'more', labelKey: 'tabs.more', icon: 'ellipsis-horizontal-circle' },
] as const satisfies { route: string; labelKey: string; icon: IconName }[];

export function MainTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopColor: colors.border },
      }}
    >
      {TABS.map(({ route, labelKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'brand' : 'textSecondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // The label extends into the tab's 5 pt padding, so that "Community" fits at 320 pt.
  label: {
    ...TEXT_VARIANTS.micro,
    fontWeight: 'normal',
    letterSpacing: -0.2,
    maxWidth: '120%',
    marginHorizontal: -5,
  },
});
