import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { AlertSettings } from '@/domain/alerts/alert';
import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/services';
import { updateAlertSettings, useSetting } from '@/stores/settings';

/** The alert settings, and what the phone allows: read on focus and on return to the foreground. */
export function useAlerts() {
  const { notifications, backgroundTask, logger } = useServices();
  const settings = useSetting('alerts');
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  const [isBackgroundAvailable, setIsBackgroundAvailable] = useState(true);
  const [wasRefused, setWasRefused] = useState(false);

  useFocusEffect(
    useCallback(() => {
      function readPermissions(): void {
        Promise.all([
          notifications.getPermission().then(setPermission),
          backgroundTask.isAvailable().then(setIsBackgroundAvailable),
        ]).catch((error) => logger.logError('Read the alert permissions', error));
      }
      readPermissions();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') readPermissions();
      });
      return () => subscription.remove();
    }, [notifications, backgroundTask, logger]),
  );

  /** Requests the permission. If it is granted, applies `changes` and resolves to true. */
  async function enableAlerts(changes: Partial<AlertSettings>): Promise<boolean> {
    const result = await notifications.requestPermission().catch((error) => {
      logger.logError('Request the notification permission', error);
      return 'denied' as const;
    });
    setPermission(result);
    const isGranted = result === 'granted';
    setWasRefused(!isGranted);
    updateAlertSettings({ ...(isGranted && changes), wasOffered: true });
    return isGranted;
  }

  const isOn = settings.isEveningOn || settings.isChangeOn;
  const isPermissionMissing = permission !== null && permission !== 'granted';
  return {
    settings,
    /** Null until it is read. */
    permission,
    isOn,
    /** True if the rider wants alerts, and the phone does not allow notifications. */
    isBlocked: isPermissionMissing && (isOn || wasRefused),
    isActive: isOn && permission === 'granted',
    wasRefused,
    isBackgroundAvailable,
    enableAlerts,
    openSettings: () =>
      void notifications
        .openSettings()
        .catch((error) => logger.logError('Open the phone settings', error)),
  };
}

export type Alerts = ReturnType<typeof useAlerts>;
