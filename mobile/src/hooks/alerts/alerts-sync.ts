import { useEffect } from 'react';

import { watchAlertInputs } from '@/queries/alerts/watch-alert-inputs';
import { useServices } from '@/services/services';

import { getAppInstance } from '../app-instance';

/** Keeps the scheduled alerts current while the app is open. */
export function AlertsSync(): null {
  const { runtime, runAlerts } = getAppInstance(useServices());
  useEffect(() => watchAlertInputs(runtime, runAlerts), [runtime, runAlerts]);
  return null;
}
