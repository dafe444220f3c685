import { router } from 'expo-router';

export function openSession(sessionId: string): void {
  router.push({ pathname: '/log/[id]', params: { id: sessionId } });
}

/** `firstId` preselects one of the two sessions. */
export function openSessionPicker(firstId?: string): void {
  router.push({ pathname: '/log/pick', params: firstId ? { firstId } : {} });
}

/** Replaces the picker, so that Back returns to the screen that opened it. */
export function openComparison(firstId: string, secondId: string): void {
  router.replace({ pathname: '/log/compare', params: { firstId, secondId } });
}
