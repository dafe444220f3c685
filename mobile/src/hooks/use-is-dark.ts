import { useColorScheme } from 'react-native';

import { useSetting } from '@/stores/settings';

/** Resolves the `appearance` setting, which can follow the system's scheme. */
export function useIsDark(): boolean {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  return (appearance === 'system' ? systemScheme : appearance) === 'dark';
}
