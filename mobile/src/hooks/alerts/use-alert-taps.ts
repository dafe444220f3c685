import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services';

/** Opens the window of a tapped alert. Call it from the component that renders the root navigator. */
export function useAlertTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps((params) => router.push({ pathname: '/window', params })),
    [notifications],
  );
}
