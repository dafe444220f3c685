import { Stack } from 'expo-router';

import { useAlertTaps } from '@/hooks/alerts/use-alert-taps';
import { useSetting } from '@/stores/settings';

import { RecoveryScreen } from './recovery-screen';

/** From iOS 26, a swipe anywhere goes back, which conflicts with the map, dial and carousel. */
const FORM_OPTIONS = { animation: 'slide_from_bottom', fullScreenGestureEnabled: false } as const;
/** A link's route usually leads on to another screen at once. */
const LINK_OPTIONS = { animation: 'none' } as const;

/** Every screen but the first-run tutorial needs the accepted disclaimer, also by deep link. */
export function RootStack() {
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  useAlertTaps();
  return (
    <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={RecoveryScreen}>
      <Stack.Protected guard={isDisclaimerAccepted}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="spot/new" options={FORM_OPTIONS} />
        <Stack.Screen name="spot/import" options={FORM_OPTIONS} />
        <Stack.Screen name="restore" />
        <Stack.Screen name="spot/[id]" options={FORM_OPTIONS} />
        <Stack.Screen name="activity/new" options={FORM_OPTIONS} />
        <Stack.Screen name="activity/[id]" options={FORM_OPTIONS} />
        <Stack.Screen name="activity/spots/[id]" options={FORM_OPTIONS} />
        <Stack.Screen name="gear/new" options={FORM_OPTIONS} />
        <Stack.Screen name="gear/[id]" options={FORM_OPTIONS} />
        <Stack.Screen name="session/new" options={FORM_OPTIONS} />
        <Stack.Screen name="session/import" options={FORM_OPTIONS} />
        <Stack.Screen name="session/edit/[id]" options={FORM_OPTIONS} />
        <Stack.Screen name="checklist/new" options={FORM_OPTIONS} />
        <Stack.Screen name="checklist/[id]" options={FORM_OPTIONS} />
        <Stack.Screen name="pack/[id]" />
        <Stack.Screen name="business/new" options={FORM_OPTIONS} />
        <Stack.Screen name="business/[id]" options={FORM_OPTIONS} />
        <Stack.Screen name="feed-source/new" options={FORM_OPTIONS} />
        <Stack.Screen name="feed-source/[id]" options={FORM_OPTIONS} />
        <Stack.Screen name="assistant/index" />
        <Stack.Screen name="assistant/key" options={FORM_OPTIONS} />
        <Stack.Screen name="report" options={FORM_OPTIONS} />
        <Stack.Screen name="tutorial" options={FORM_OPTIONS} />
        <Stack.Screen name="window" options={LINK_OPTIONS} />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!isDisclaimerAccepted}>
        <Stack.Screen name="first-run" />
      </Stack.Protected>
      {/* Last, so that it is never the fallback of a guard. It checks the disclaimer itself. */}
      <Stack.Screen name="share" options={LINK_OPTIONS} />
    </Stack>
  );
}
