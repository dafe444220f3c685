import { Pressable, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import type { DevState } from '../dev-state';
import { devStore } from '../dev-store';
import { getServiceUrls } from '../service-urls';

/** Lists the active overrides, so that a simulated fault is not mistaken for a real one. */
function formatStripText(state: DevState): string {
  const { forecastApiUrl, marineApiUrl, reportsApiUrl } = getServiceUrls(state);
  const hasServiceOverride = Object.values(state.serviceModes).some((mode) => mode !== 'normal');
  return [
    'Sample data',
    forecastApiUrl && marineApiUrl && !state.constantWeather && 'live forecast',
    reportsApiUrl && 'reports server',
    state.constantWeather && 'constant weather',
    state.isOffline && 'network off',
    hasServiceOverride && 'service fault',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Uses the system font, because it is drawn before the app has loaded its own. */
export function SampleDataStrip({ onPress }: { onPress: () => void }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const text = useStore(devStore, formatStripText);
  return (
    <Pressable
      role="button"
      aria-label="Open the dev panel"
      hitSlop={{ bottom: SPACING.sm }}
      onPress={onPress}
      style={({ pressed }) => [
        { paddingTop: insets.top, backgroundColor: colors.banner },
        pressed && styles.pressed,
      ]}
    >
      <Text numberOfLines={1} style={[styles.text, { color: colors.onBanner }]}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  text: {
    padding: SPACING.xs,
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    textAlign: 'center',
  },
  pressed: { opacity: 0.6 },
});
