import { Stack } from 'expo-router';

import { useAlertTaps } from '@/hooks/alerts/use-alert-taps';
import { useSetting } from '@/stores/settings';

import { RecoveryScreen } from './recovery-screen';

const FORM_ROUTES = [
  'spot/new',
  'spot/import',
  'spot/[id]',
  'activity/new',
  'activity/[id]',
  'activity/spots/[id]',
  'gear/new',
  'gear/[id]',
  'session/new',
  'session/import',
  'session/edit/[id]',
  'checklist/new',
  'checklist/[id]',
  'business/new',
  'business/[id]',
  'feed-source/new',
  'feed-source/[id]',
  'assistant/key',
  'report',
  'tutorial',
];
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
        {FORM_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={FORM_OPTIONS} />
        ))}
        <Stack.Screen name="restore" />
        <Stack.Screen name="pack/[id]" />
        <Stack.Screen name="assistant/index" />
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
