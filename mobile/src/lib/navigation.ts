import { router } from 'expo-router';

/** Goes back, or to Spots when a deep link left no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
