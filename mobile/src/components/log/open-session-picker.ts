import { router } from 'expo-router';

/** `firstId` preselects one of the two sessions. */
export function openSessionPicker(firstId?: string): void {
  router.push({ pathname: '/log/pick', params: firstId ? { firstId } : {} });
}
