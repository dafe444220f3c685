import { Stack } from 'expo-router';

/** The stack of one tab. Its screens draw their own headers. */
export function TabStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
