import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { COLOR_SCHEMES } from '@/constants/theme';
import { ColorsContext } from '@/hooks/use-colors';
import { useIsDark } from '@/hooks/use-is-dark';
import { useServices } from '@/services/services';
import { useSetting } from '@/stores/settings';

/** Applies the light or dark scheme to the app, its navigators and the system's own controls. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { setSystemAppearance } = useServices();
  const appearance = useSetting('appearance');
  const isDark = useIsDark();
  const colors = isDark ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.page, card: colors.card },
  };

  useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ColorsContext>
  );
}
